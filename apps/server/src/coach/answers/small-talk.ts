import { anyOf } from '@skingrade/core';
import type { Draft } from '../model';
import type { Question } from '../reading/question';
import { isElsewhere, searchTopics } from '../reading/search';
import { topicById } from '../topics';
import { answer, type Answerer } from './answer';

const only = (list: string) => new RegExp(`^(?:${anyOf(list)}\\b[ .,]*)+$`);

const GREETING = only('hi hello hey hiya yo there coach good_(?:morning|afternoon|evening) help how_are_you');
const THANKS =
  only(`ok okay thanks thank_you thx ty cheers great cool perfect nice got_it bye goodbye so_much a_lot
  that_helps that_helped very_helpful`);
const WHAT_CAN_YOU_DO =
  /\b(?:what (?:else )?(?:can|do) (?:you|u) (?:do|help|know)|(?:who|what) are you|are you an? (?:real )?\w+|how does (?:this|the coach) work)(?: me)?(?: with)?[ .,]*$/;

const STARTERS = ['What do I use tonight?', 'What is a good basic routine?', 'What can you help with?'];

export const answerSmallTalk: Answerer = ({ text, context }) => {
  if (WHAT_CAN_YOU_DO.test(text)) return answer('coach', [topicById('coach')?.answer]);
  if (GREETING.test(text)) {
    return answer('coach', ['Hello! Ask me about your products, your routine or any active.'], {
      next: STARTERS,
    });
  }
  if (!THANKS.test(text)) return undefined;
  return {
    ...answer('coach', ['You are welcome. Ask again whenever you like.']),
    subject: context.subject ?? undefined,
  };
};

/** Says that it is unsure, and offers the nearest topics. The subject stands, for another try. */
export function unsure({ gist, context }: Question): Draft {
  const nearest = isElsewhere(gist) ? [] : searchTopics(gist, []).map(({ topic }) => topic.title);
  return {
    kind: 'fallback',
    text: 'I am not sure what you are asking, and I would rather not guess. I know about skincare ingredients, routines and the products on your shelf. Could you put it another way?',
    subject: context.subject ?? undefined,
    suggestions: [...new Set([...nearest, ...STARTERS])].slice(0, 3),
  };
}
