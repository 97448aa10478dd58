import { anyOf } from '@skingrade/core';
import { topicById } from '../topics';
import { answer, type Answerer } from './answer';

const only = (list: string) => new RegExp(`^(?:${anyOf(list)}\\b[ .,]*)+$`);

const GREETING = only('hi hello hey hiya yo there coach good_(?:morning|afternoon|evening) help how_are_you');
const THANKS =
  only(`ok okay thanks thank_you thx ty cheers great cool perfect nice got_it bye goodbye so_much a_lot
  that_helps that_helped very helpful thats that_was that_is youre brilliant amazing awesome lovely fab thats_good wow useful
  will_do makes_sense understood noted alright sure for_(?:that|the_help|your_help) appreciate_it see_you ta`);
const WHAT_CAN_YOU_DO =
  /\b(?:what (?:else )?(?:can|do) (?:you|u) (?:do|help|know)|(?:who|what) are you(?: good)?(?: for)?|are you an? (?:real )?\w+|how does (?:this|the coach) work)(?: me)?(?: with)?[ .,]*$/;

export const STARTERS = [
  'What do I use tonight?',
  'What is a good basic routine?',
  'What can you help with?',
];

export const answerSmallTalk: Answerer = ({ text, context }) => {
  if (WHAT_CAN_YOU_DO.test(text)) return answer('coach', [topicById('coach')?.answer]);
  if (GREETING.test(text)) {
    return answer('coach', ['Hello! Ask me about your products, your routine or any active.'], {
      next: STARTERS,
    });
  }
  if (!THANKS.test(text)) return undefined;
  return {
    ...answer('coach', ['Glad to help. Ask again whenever you like.']),
    subject: context.subject ?? undefined,
  };
};
