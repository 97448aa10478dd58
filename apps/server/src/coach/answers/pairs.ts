import {
  anyOf,
  capitalise,
  conflictsBetween,
  inOrderOfApplication,
  listOf,
  productTraits,
  whole,
  type Conflict,
  type Reference,
  type RoutineProduct,
} from '@skingrade/core';
import type { Question } from '../reading/question';
import { isKind, type Thing } from '../reading/things';
import { answer, bullets, sentences, type Answerer } from './answer';
import { bestTopic } from './general';

/** A thing as the routine's rules take it. An ingredient stands for a serum of that alone. */
export function asProduct({ id, name, card, active, owned }: Thing, reference: Reference): RoutineProduct {
  if (owned) return owned;
  const category = card?.category ?? (id === 'face-oil' ? 'moisturiser' : 'serum');
  const input = active && { inciText: active.inciAliases[0], ticks: [active.class] };
  return { id, name, traits: productTraits({ ...input, category }, reference) };
}

/** Core's reason. Its first sentence says what each product has, which goes without saying for two ingredients. */
export function reasonFor({ message, productIds }: Conflict, things: Thing[]): string {
  const pair = productIds.flatMap((id) => things.find((thing) => thing.id === id) ?? []);
  if (pair.every(({ owned }) => owned)) return message;
  const names = capitalise(listOf(pair.map(({ name }) => name)));
  const reason = message.slice(message.search(/(?:Together|Two at once)\b/));
  return `${names}: ${reason.charAt(0).toLowerCase()}${reason.slice(1)}`;
}

export const conflictsAmong = (products: RoutineProduct[]): Conflict[] =>
  products
    .flatMap((a, index) => products.slice(index + 1).flatMap((b) => conflictsBetween(a, b)))
    .sort((a, b) => Number(b.severity === 'block') - Number(a.severity === 'block'));

function pairAnswer(groups: Thing[][], { reference, text }: Question) {
  const things = [...new Map(groups.flat().map((thing) => [thing.id, thing])).values()];
  const products = things.map((thing) => asProduct(thing, reference));
  const isOneName = ({ productIds }: Conflict) =>
    groups.some((group) => productIds.every((id) => group.some((thing) => thing.id === id)));
  const conflicts = conflictsAmong(products).filter((conflict) => !isOneName(conflict));
  const reasons = conflicts.slice(0, 4).map((conflict) => reasonFor(conflict, things));
  const why = reasons.length > 1 ? bullets(reasons) : reasons[0];
  const has = (test: (product: RoutineProduct) => boolean) => products.some(test);
  const hasRetinoid = has(({ traits }) => traits.retinoid !== null);
  const extras = { about: things, next: ['Which goes in the morning?', 'How often should I use them?'] };

  if (conflicts[0]?.severity === 'block') {
    const apart =
      conflicts[0].rule === 'retinoidWithPeroxide'
        ? 'Keep them apart: benzoyl peroxide in the morning, and the retinoid at night.'
        : 'Use them on different nights instead, with sunscreen each morning.';
    return answer('pair', ['No, not in the same routine.', why, apart], extras);
  }
  if (conflicts.length > 0) {
    const apart =
      'It is gentler to separate them: one in the morning and one at night, or on alternate days.';
    return answer('pair', ['You can, but with caution.', why, apart], extras);
  }

  const order = inOrderOfApplication(products).map(({ name }) => name);
  const ordered = `Apply ${order.join(', then ')}.`;
  const fine = `${listOf(things.map(({ name }) => name))} can be used together: I know of no clash between them.`;
  const split =
    hasRetinoid &&
    has(({ traits }) => traits.acidVitaminC || traits.sunscreen === 'yes') &&
    'The usual way is still to split them, with the retinoid at night and the other in the morning.';
  const prescribed =
    has(({ traits }) => traits.retinoid === 'prescription') && 'Your prescriber has the last word.';
  const opening = ORDER.test(text)
    ? sentences(ordered, capitalise(fine))
    : sentences(`Yes, ${fine}`, !split && ordered);
  return answer('pair', [opening, sentences(split, prescribed)], extras);
}

const ORDER = whole(
  anyOf('before after first order on_top under (?<!(?:for|choose|pick|prefer)(?:_\\w+){1,3}_)over'),
);
const TOGETHER = whole(
  anyOf(`with(?!_\\w+_skin) together mix\\w* combin\\w+ layer\\w* pair\\w* alongside same_(?:time|night|day|routine|evening|morning)
    both clash\\w* conflict\\w* compatible cancel\\w* interact\\w* as_well alternate stack\\w*`),
);
const VERSUS = whole(
  anyOf(
    'vs versus differen\\w+ differ compar\\w+ better instead than same_(?:as|thing) or(?!_not?\\b) as_(?:good|effective|well_as) works?_like go_for choose pick prefer swap switch\\w* replace',
  ),
);
const MIXING = whole(
  anyOf(
    'together mix\\w* combin\\w+ layer\\w* same_(?:time|night|day|routine) (?:use|used|using)(?:_\\w+){0,4}_with',
  ),
);

function comparison(things: Thing[]) {
  const describe = ({ owned, card, name }: Thing) =>
    owned?.grade ? `${name} has grade ${owned.grade.letter}. ${owned.grade.verdict}` : card?.answer;
  return answer('compare', [...new Set(things.map(describe))], {
    about: things,
    next: ['Can I use them together?'],
  });
}

/** The things that a message sets side by side, with those that it carries over from the last reply. */
function groupsOf({ named, earlier, text, context }: Question): Thing[][] {
  if (named.length > 1 || earlier.length === 0) return named;
  const [fresh] = named;
  if (!fresh) return TOGETHER.test(text) || ORDER.test(text) ? earlier.map((thing) => [thing]) : [];
  const carriesOn =
    TOGETHER.test(text) || ORDER.test(text) || context.subject?.topic === 'pair' || /\bthan\b/.test(text);
  const kept = earlier.find((thing) => fresh.every(({ id }) => id !== thing.id));
  return carriesOn && kept ? [[kept], fresh] : named;
}

export const answerPair: Answerer = (question) => {
  const { text } = question;
  const groups = groupsOf(question);
  if (groups.length < 2) return undefined;

  const particular = groups.filter((group) => !group.some(isKind));
  const isVersus = VERSUS.test(text) && !ORDER.test(text) && !MIXING.test(text);
  if (
    /\b(?:cycling|through the week|schedule)\b/.test(text) &&
    bestTopic(question, [])?.topic.id === 'skin-cycling'
  )
    return undefined;
  // "Is hyaluronic acid an exfoliant?" asks about the first alone.
  if (
    /^(?:is|are|does) (?:\w+ ){1,4}(?:an?|count as|exfoliate)\b/.test(text) &&
    !TOGETHER.test(text) &&
    !isVersus
  )
    return undefined;
  if (particular.length >= 2)
    return isVersus ? comparison(particular.flat()) : pairAnswer(particular, question);

  // "Do I need sunscreen with retinol?" names two things, and is still about neither's clash with the other.
  const { topic } = bestTopic(question, groups.flat()) ?? {};
  if (topic && !topic.broad && topic.id !== 'mixing' && topic.id !== 'order') return undefined;
  if (isVersus) return comparison(groups.flat());
  return TOGETHER.test(text) || ORDER.test(text) ? pairAnswer(groups, question) : undefined;
};

const PRIMARY = ['retinol', 'glycolic-acid', 'salicylic-acid', 'benzoyl-peroxide', 'l-ascorbic-acid'];

/** "What can't I mix with retinol?" */
export const answerWhatClashes: Answerer = (question) => {
  const { named, earlier, reference, shelf } = question;
  const [thing, ...more] = named.length > 0 ? named.flat() : earlier;
  if (
    !thing ||
    (named.length === 0 && more.length > 0) ||
    bestTopic(question, [thing])?.topic.id !== 'mixing'
  )
    return undefined;

  const product = asProduct(thing, reference);
  const clashing = (others: RoutineProduct[], severity?: Conflict['severity']) =>
    others
      .filter((other) =>
        conflictsBetween(product, other).some((one) => one.severity === (severity ?? one.severity)),
      )
      .map(({ name }) => name);
  const common = reference.actives
    .filter(({ id }) => PRIMARY.includes(id))
    .map((active) => {
      const name = { retinoid: 'a retinoid', aha: 'an AHA', bha: 'a BHA', vitaminC: 'pure vitamin C' }[
        active.class
      ];
      const other = {
        id: `any ${active.id}`,
        name: name ?? active.name.toLowerCase(),
        card: undefined,
        owned: undefined,
      };
      return asProduct({ ...other, active }, reference);
    });
  const [never, careful, own] = [clashing(common, 'block'), clashing(common, 'warning'), clashing(shelf)];
  return answer(
    'mixing',
    [
      sentences(
        never.length > 0 &&
          `Do not mix ${thing.name} in the same routine with any of these: ${never.join(', ')}.`,
        careful.length > 0 &&
          `Go carefully if you layer ${thing.name} with any of these: ${careful.join(', ')}.`,
        never.length + careful.length > 0
          ? 'Hydrators, niacinamide and moisturiser all go well with it.'
          : `I know of nothing that clashes with ${thing.name}, so mix it with whatever you like.`,
      ),
      own.length > 0 && `On your shelf, keep it apart from ${listOf(own, 4)}.`,
    ],
    { about: [thing] },
  );
};
