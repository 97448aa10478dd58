import { anyOf, bundledReference, EMPTY_COACH_CONTEXT, whole, wordsIn } from '@skingrade/core';
import MiniSearch from 'minisearch';
import { TOPICS, type Family, type Topic } from '../topics';
import { readQuestion } from './question';
import { stemsOf, termsOf, termsOfCue } from './terms';

export interface Hit {
  topic: Topic;
  score: number;
  /** One of its cues is in the message. Without that, it only shares some words with it. */
  cued: boolean;
}

const clausesOf = (gist: string) => gist.split(/ [.,](?: |$)| (?=(?:but|so|because) )/);

function termsOfProse(prose: string): string[] {
  const { gist } = readQuestion(prose, EMPTY_COACH_CONTEXT, [], bundledReference);
  return clausesOf(gist).flatMap((clause) => termsOf(stemsOf(clause)));
}

function buildIndex() {
  const documents = TOPICS.map(({ cues, title, asks, answer }, id) => ({
    id,
    cues: wordsIn(cues).flatMap(termsOfCue),
    asks: termsOfProse(`${title} ${asks}`).filter((term) => term.split('_').length < 3),
    answer: termsOfProse(answer).filter((term) => !term.includes('_')),
  }));
  const index = new MiniSearch<(typeof documents)[number]>({
    fields: ['cues', 'asks', 'answer'],
    stringifyField: (terms: string[]) => [...new Set(terms)].join(' '),
    tokenize: wordsIn,
    // A topic with many cues is no less about each of them, so length is not held against it.
    searchOptions: { boost: { cues: 4, asks: 0.6, answer: 0.25 }, bm25: { k: 1.2, b: 0, d: 0 } },
  });
  index.addAll(documents);
  const cues = new Set(documents.flatMap((document) => document.cues));
  return {
    index,
    scattered: [...cues].filter((cue) => cue.includes('+')).map((cue) => ({ cue, parts: cue.split('+') })),
    known: new Set(
      documents.flatMap(({ cues, asks, answer }) => [
        ...cues.flatMap((cue) => cue.split(/[+_]/)),
        ...asks,
        ...answer,
      ]),
    ),
  };
}

let built: ReturnType<typeof buildIndex> | undefined;

/** Built once, when the server starts, and not by the commands that merely import it. */
const topicIndex = () => (built ??= buildIndex());

const ASKING = whole(
  anyOf(
    'how what whats which when why where should can could do does is are will any need recommend\\w* tips help',
  ),
);
const OF_SKIN = whole(
  anyOf(`skin\\w* face facial complexion products? routine creams? serums? ingredients? actives? apply\\w* grades? shelf app
    retinoid exfoliant vitaminc sunscreen cleanser moisturiser breakouts? acne pimples? pores? wrinkles? forehead cheeks?\\w* nose chin eyes? uv sun
    chemicals? label`),
);

/** A clause that only sets the scene counts for less than one that asks, and a phrase for more than a word. */
function weighTerms(gist: string): Map<string, number> {
  const weights = new Map<string, number>();
  const clauses = clausesOf(gist);
  for (const clause of clauses) {
    const weight = clauses.length === 1 || ASKING.test(clause.split(' ').slice(0, 3).join(' ')) ? 1 : 0.75;
    for (const term of termsOf(stemsOf(clause))) {
      weights.set(term, Math.max(weights.get(term) ?? 0, weight * (term.includes('_') ? 1.4 : 1)));
    }
  }
  for (const { cue, parts } of topicIndex().scattered) {
    if (parts.every((part) => weights.has(part))) weights.set(cue, 1.4);
  }
  return weights;
}

/**
 * A message with no word of skincare, and many words that no topic has, is about something else. It takes fewer
 * to rule out an aspect, whose cues ("night", "how long") belong to any subject.
 */
export function isElsewhere(gist: string, nearest?: Topic): boolean {
  const stems = clausesOf(gist).flatMap(stemsOf);
  const strange = stems.filter((stem) => !topicIndex().known.has(stem)).length;
  return !OF_SKIN.test(gist) && strange > 1 && strange / stems.length >= (nearest?.aspect ? 0.3 : 0.5);
}

/** The topics nearest to a message, best first, given the families of the things that it is about. */
export function searchTopics(gist: string, families: (Family | undefined)[]): Hit[] {
  const weights = weighTerms([gist, ...families.map((family) => family?.toLowerCase() ?? '')].join(' , '));
  const fit = ({ about, aspect, broad }: Topic) => {
    if (about) return families.includes(about) ? 1.6 : 0;
    if (aspect) return broad ? 0.6 : 0.75;
    return broad ? (families.length > 0 ? 0.5 : 0.7) : 1;
  };
  return topicIndex()
    .index.search([...weights.keys()].join(' '), { boostTerm: (term) => weights.get(term) ?? 1 })
    .flatMap(({ id, score, queryTerms, match }) => {
      const topic = TOPICS[id as number];
      if (!topic || fit(topic) === 0) return [];
      const cues = Object.values(match).filter((fields) => fields.includes('cues')).length;
      // MiniSearch multiplies by the number of terms found, which would let many common words outweigh a cue.
      // Cues overlap, so each further one counts for less.
      return {
        topic,
        cued: cues > 0,
        score: (score / queryTerms.length / Math.max(1, cues) ** 0.35) * fit(topic),
      };
    })
    .sort((a, b) => b.score - a.score);
}
