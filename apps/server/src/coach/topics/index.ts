import { ADJUSTING } from './adjusting';
import { APP } from './app';
import { CLARIFIER_CARDS } from './clarifiers';
import { CONCERNS } from './concerns';
import { KIND_CARDS } from './kinds';
import { ROUTINES } from './routines';
import { SHOPPING } from './shopping';
import { SUN } from './sun';
import { SUPPORTER_CARDS } from './supporters';
import { TECHNIQUE } from './technique';
import { VITAMIN_CARDS } from './vitamins';

export { CONCERNS };
export type * from './types';

export const CARDS = [...VITAMIN_CARDS, ...CLARIFIER_CARDS, ...SUPPORTER_CARDS, ...KIND_CARDS];
export const TOPICS = [...CONCERNS, ...SUN, ...TECHNIQUE, ...ADJUSTING, ...ROUTINES, ...SHOPPING, ...APP];

export const topicById = (id: string) => TOPICS.find((topic) => topic.id === id);
export const cardById = (id: string | undefined) => CARDS.find((card) => card.id === id);
