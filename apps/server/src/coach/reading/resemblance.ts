import { bundledReference, EMPTY_COACH_CONTEXT, wordsIn } from '@skingrade/core';
import MiniSearch from 'minisearch';
import { PHRASEBOOK } from '../phrasebook';
import { TOPICS } from '../topics';
import { readQuestion, type Question } from './question';
import { stemsOf, termsOf } from './terms';

/** How many of the nearest phrasings have a vote. */
const VOTERS = 25;
/** The weight of a vote for nothing, so that a faint likeness wins no large share. */
const DOUBT = 800;

/** No phrasing is longer, and each further word only costs time. */
const MOST_STEMS = 20;

/** Its words and pairs of words, with marks for what the stems leave out. */
function featuresOf({ gist, text, named }: Question): string {
  const terms = termsOf(stemsOf(gist.replace(/ [.,]/g, '')).slice(-MOST_STEMS)).filter(
    (term) => term.split('_').length < 3,
  );
  const marks = [
    /\b(?:my|mine)\b/.test(text) ? '@my' : '',
    named.length > 0 ? `@${Math.min(named.length, 2)}` : '',
  ];
  return [...new Set([...terms, ...marks])].join(' ');
}

function buildIndex() {
  const phrasings = [
    ...Object.entries(PHRASEBOOK).flatMap(([topic, all]) => all.split('|').map((said) => ({ topic, said }))),
    ...TOPICS.map(({ id, title }) => ({ topic: id, said: title })),
  ];
  const index = new MiniSearch({
    fields: ['features'],
    storeFields: ['topic'],
    tokenize: wordsIn,
    searchOptions: { bm25: { k: 1.2, b: 0.6, d: 0 }, boostTerm: (term) => (term.includes('_') ? 0.4 : 1) },
  });
  index.addAll(
    phrasings.map(({ topic, said }, id) => ({
      id,
      topic,
      features: featuresOf(
        readQuestion(said.replace(/\s+/g, ' '), EMPTY_COACH_CONTEXT, [], bundledReference),
      ),
    })),
  );
  return index;
}

let built: MiniSearch | undefined;

/** The topics whose phrasings a message is most like, each with its share of the vote, best first. */
export function resemblances(question: Question): Map<string, number> {
  built ??= buildIndex();
  const voters = built
    .search(featuresOf(question))
    // MiniSearch multiplies by the number of terms found. The power lets a close match outvote many loose ones.
    .map(({ topic, score, queryTerms }) => ({
      topic: topic as string,
      weight: (score / queryTerms.length) ** 3,
    }))
    .sort((a, b) => b.weight - a.weight)
    .slice(0, VOTERS);
  const total = voters.reduce((sum, { weight }) => sum + weight, DOUBT);
  const shares = new Map<string, number>();
  for (const { topic, weight } of voters) shares.set(topic, (shares.get(topic) ?? 0) + weight / total);
  return new Map([...shares].sort((a, b) => b[1] - a[1]));
}
