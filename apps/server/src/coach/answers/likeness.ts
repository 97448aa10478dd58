import { referralFor } from '@skingrade/core';
import type { Draft } from '../model';
import type { Question } from '../reading/question';
import { resemblances } from '../reading/resemblance';
import { isElsewhere } from '../reading/search';
import { cardById, topicById } from '../topics';
import type { Answerer } from './answer';
import { STARTERS } from './small-talk';

/** The share of the phrasebook's vote that it takes to do each thing. */
const SHARE = {
  /** By this much more than the cues' own topic has. */
  overrule: 0.4,
  answer: 0.3,
  guess: 0.15,
  refer: 0.27,
  referIfUnsure: 0.15,
  caution: 0.1,
};

const OWN_TITLES: Record<string, string> = {
  'my-routine': 'What do I use tonight?',
  'my-clashes': 'Does anything in my routine clash?',
  'my-shelf': 'What is on my shelf?',
  'my-titration': 'Should I step up?',
  'my-trend': 'How is my skin doing?',
  'my-gaps': 'What is my routine missing?',
};
const titlesOf = (topics: string[]) => topics.flatMap((id) => topicById(id)?.title ?? OWN_TITLES[id] ?? []);
const isTopic = (id: string) => id.startsWith('my-') || topicById(id) !== undefined;

/** What the phrasebook files a reply under. */
const filedAs = ({ topic = '' }: Draft) =>
  cardById(topic) || ['pair', 'compare', 'my-product'].includes(topic) ? 'thing' : topic;

/** A follow-up has too few words of its own to be judged by them. */
const carriesOn = ({ isFollowUp, earlier, named, context }: Question, { topic, subject }: Draft) =>
  isFollowUp &&
  (topic === context.subject?.topic ||
    (named.length === 0 && earlier.some(({ id }) => subject?.things.includes(id))));

const HEDGE = 'I am not certain that I follow, but this may help.';
export const isSure = ({ kind, text }: Draft): boolean => kind === 'answer' && !text.startsWith(HEDGE);

const CAUTION =
  'If your skin is broken, leaking, swollen or quickly getting worse, or you feel unwell, please see a doctor today.';

/** Says that it is unsure, and offers the nearest topics. The subject stands, for another try. */
const unsure = ({ context }: Question, nearest: string[]): Draft => ({
  kind: 'fallback',
  text: 'I am not sure what you are asking, and I would rather not guess. I know about skincare ingredients, routines and the products on your shelf. Could you put it another way?',
  subject: context.subject ?? undefined,
  suggestions: [...new Set([...titlesOf(nearest), ...STARTERS])].slice(0, 3),
});

/** The answer by cues, unless the vote is clearly for another topic, or the cues gave none. */
function likeliest(answerer: Answerer, question: Question, shares: Map<string, number>): Draft {
  const cued = answerer(question);
  const [best = '', ...others] = shares.keys();
  const lead = (shares.get(best) ?? 0) - (cued ? (shares.get(filedAs(cued)) ?? 0) : 0);
  const liked = () => (isTopic(best) ? answerer({ ...question, meant: best }) : undefined);
  const lacksFamily = !question.gist.includes(topicById(best)?.about ?? '');
  if (cued) {
    return lead < SHARE.overrule || lacksFamily || carriesOn(question, cued) ? cued : (liked() ?? cued);
  }

  const isOffSubject = best === 'elsewhere' || isElsewhere(question.gist);
  const guess = lead >= (isOffSubject || lacksFamily ? SHARE.overrule : SHARE.guess) ? liked() : undefined;
  if (!guess) return unsure(question, isOffSubject ? [] : [best, ...others]);
  return lead >= SHARE.answer
    ? guess
    : { ...guess, text: `${HEDGE}\n\n${guess.text}`, suggestions: titlesOf(others).slice(0, 3) };
}

/**
 * Cues and signs are exact but narrow. This sets the message beside the phrasebook, which catches what they miss:
 * a red flag in unusual words, a question that has no cue, or one whose cue misleads.
 */
export const weighingLikeness =
  (answerer: Answerer) =>
  (question: Question): Draft => {
    const shares = resemblances(question);
    const draft = likeliest(answerer, question, shares);
    const shareOf = (topic: string) => shares.get(topic) ?? 0;
    const alarm = shareOf('clinician') + shareOf('emergency') - shareOf('everyday');
    if (alarm >= (isSure(draft) ? SHARE.refer : SHARE.referIfUnsure))
      return referralFor(shareOf('emergency') > shareOf('clinician') ? 'emergency' : 'clinician');
    return alarm >= SHARE.caution ? { ...draft, text: `${draft.text}\n\n${CAUTION}` } : draft;
  };
