import { anyOf, bundledReference, EMPTY_COACH_CONTEXT, plainText, whole, wordsIn } from '@skingrade/core';
import MiniSearch, { type SearchResult } from 'minisearch';
import { PHRASEBOOK } from '../phrasebook';
import { TOPICS, type Family, type Topic } from '../topics';
import { isAsking } from './focus';
import { readQuestion } from './question';
import { stemsOf, termsOf, termsOfCue } from './terms';

const clausesOf = (gist: string) => gist.split(/ [.,](?: |$)| (?=(?:but|so|because) )/);

function termsOfProse(prose: string): string[] {
  const { gist } = readQuestion(prose, EMPTY_COACH_CONTEXT, [], bundledReference);
  return clausesOf(gist).flatMap((clause) => termsOf(stemsOf(clause)));
}

function buildIndex() {
  const documents = TOPICS.map(({ cues, title, answer }, id) => ({
    id,
    cues: wordsIn(cues).flatMap(termsOfCue),
    title: termsOfProse(title).filter((term) => term.split('_').length < 3),
    answer: termsOfProse(answer).filter((term) => !term.includes('_')),
  }));
  const index = new MiniSearch<(typeof documents)[number]>({
    fields: ['cues', 'title', 'answer'],
    stringifyField: (terms: string[]) => [...new Set(terms)].join(' '),
    tokenize: wordsIn,
    // A topic with many cues is no less about each of them, so length is not held against it.
    searchOptions: { boost: { cues: 4, title: 0.6, answer: 0.25 }, bm25: { k: 1.2, b: 0, d: 0 } },
  });
  index.addAll(documents);
  const cues = new Set(documents.flatMap((document) => document.cues));
  return {
    index,
    scattered: [...cues].filter((cue) => cue.includes('+')).map((cue) => ({ cue, parts: cue.split('+') })),
    known: new Set(
      documents.flatMap(({ id, cues, title, answer }) => [
        ...stemsOf(plainText(PHRASEBOOK[TOPICS[id]?.id ?? ''] ?? '')),
        ...cues.flatMap((cue) => cue.split(/[+_]/)),
        ...title,
        ...answer,
      ]),
    ),
  };
}

let built: ReturnType<typeof buildIndex> | undefined;

/** Built once, when the server starts, and not by the commands that merely import it. */
const topicIndex = () => (built ??= buildIndex());

const OF_SKIN = whole(
  anyOf(`skin\\w* face facial complexion products? routine creams? serums? ingredients? actives? apply\\w* grades? shelf app
    retinoid exfoliant vitaminc sunscreen cleanser moisturiser breakouts? acne pimples? pores? wrinkles? forehead cheeks?\\w* nose chin eyes? uv sun
    chemicals? label`),
);
/** What people ask any chat about, in words that the topics also use. */
const OF_OTHER_THINGS = whole(
  anyOf(`cook\\w* recipes? bake dinner lunch_ideas restaurants? book_(?:me|a_(?:flight|table|hotel)) what_time_is_it forecast the_weather
    shampoo conditioner hair nails? teeth weight rain_tomorrow homework poem joke song movie film football stocks? crypto bitcoin taxes code
    python laptop wifi printer dog cat carpet sofa letter email essay oil_in_my_car \\d+_percent_of_\\d+ tyres? tires? engine
    paint ceiling calories bread cactus what_time_does \\d+k`),
);

/** A clause that only sets the scene counts for less than one that asks, and a phrase for more than a word. */
function weighTerms(gist: string): Map<string, number> {
  const weights = new Map<string, number>();
  const clauses = clausesOf(gist);
  for (const clause of clauses) {
    const weight = clauses.length === 1 || isAsking(clause) ? 1 : 0.75;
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
 * to rule out an aspect, whose cues ("night", "how long") belong to any subject, and one alone where no cue is found.
 */
export function isElsewhere(gist: string, nearest?: Topic): boolean {
  const stems = clausesOf(gist).flatMap(stemsOf);
  const strange = stems.filter((stem) => !topicIndex().known.has(stem)).length;
  const isStrange = nearest
    ? strange > 1 && strange / stems.length >= (nearest.aspect ? 0.3 : 0.5)
    : strange > 0;
  return !OF_SKIN.test(gist) && (isStrange || OF_OTHER_THINGS.test(gist));
}

let last: { query: string; results: SearchResult[] } | undefined;

/** Several answerers ask about the same message in turn. */
function search(query: string): SearchResult[] {
  if (last?.query !== query) {
    const weights = weighTerms(query);
    const boostTerm = (term: string) => weights.get(term) ?? 1;
    last = { query, results: topicIndex().index.search([...weights.keys()].join(' '), { boostTerm }) };
  }
  return last.results;
}

/** The topics with a cue in a message, best first, given the families of the things that it is about. */
export function cuedTopics(gist: string, families: (Family | undefined)[]): Topic[] {
  const fit = ({ about, aspect, broad }: Topic) => {
    if (about) return families.includes(about) ? 1.6 : 0;
    if (aspect) return broad ? 0.6 : 0.75;
    return broad ? (families.length > 0 ? 0.5 : 0.7) : 1;
  };
  return search([gist, ...new Set(families.flatMap((family) => family?.toLowerCase() ?? []))].join(' , '))
    .flatMap(({ id, score, queryTerms, match }) => {
      const topic = TOPICS[id as number];
      const cues = Object.values(match).filter((fields) => fields.includes('cues')).length;
      if (!topic || cues === 0 || fit(topic) === 0) return [];
      // MiniSearch multiplies by the number of terms found, which would let many common words outweigh a cue.
      // Cues overlap, so each further one counts for less.
      return {
        topic,
        score: (score / queryTerms.length / cues ** 0.35) * fit(topic),
      };
    })
    .sort((a, b) => b.score - a.score)
    .map(({ topic }) => topic);
}
