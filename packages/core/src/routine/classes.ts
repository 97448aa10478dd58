import type { ActiveClass } from '../reference';
import type { RoutineProduct } from './schema';

export const EXFOLIANT_CLASSES = ['aha', 'bha', 'pha'];

/** The classes that conflicts turn on, which a user can tick for a product with no list. */
export const CONFLICT_CLASSES = ['retinoid', ...EXFOLIANT_CLASSES, 'benzoylPeroxide', 'vitaminC'];

export const carries = (product: RoutineProduct, ...classes: ActiveClass[]): boolean =>
  classes.some((activeClass) => product.traits.classes.includes(activeClass));

export const isExfoliant = (product: RoutineProduct): boolean => carries(product, ...EXFOLIANT_CLASSES);

export const isSunscreen = (product: RoutineProduct): boolean => product.traits.sunscreen === 'yes';

/** The classes in it that can irritate, and that skin needs nights off from. */
export const strongClasses = ({ traits }: RoutineProduct): ActiveClass[] =>
  traits.classes.filter((name) =>
    name === 'vitaminC' ? traits.acidVitaminC : CONFLICT_CLASSES.includes(name),
  );
