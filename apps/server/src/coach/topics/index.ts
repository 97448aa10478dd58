import { ACTIVE_CARDS } from './actives';
import { APP } from './app';
import { CONCERNS } from './concerns';
import { KIND_CARDS } from './kinds';
import { ROUTINES } from './routines';
import { SHOPPING } from './shopping';
import { SUN } from './sun';
import { SUPPORTER_CARDS } from './supporters';
import { TECHNIQUE } from './technique';

export { CONCERNS };
export type * from './types';

export const CARDS = [...ACTIVE_CARDS, ...SUPPORTER_CARDS, ...KIND_CARDS];
export const TOPICS = [...CONCERNS, ...SUN, ...TECHNIQUE, ...ROUTINES, ...SHOPPING, ...APP];

export const topicById = (id: string) => TOPICS.find((topic) => topic.id === id);
export const cardById = (id: string | undefined) => CARDS.find((card) => card.id === id);
