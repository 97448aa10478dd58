import { capitalise, conflictsBetween, showsAny, SLOTS, strongClasses, type Conflict } from '@skingrade/core';
import { CLASHES, WHAT_CLASHES } from '../reading/intents';
import { isFor } from '../reading/question';
import { asProduct, thingsById } from '../reading/things';
import { topicById } from '../topics';
import { answer, bullets, EMPTY_SHELF, namesOf, sentences, type Answerer } from './answer';
import { entryAt, nameOfSlot, WEEK } from './calendar';
import { conflictsAmong } from './conflicts';
import { topicOf } from './general';

const SHOWN = 4;
/** Among this many strong products there are more clashes than a reply shows. */
const MOST_COMPARED = 20;

/** "Does anything on my shelf clash?" */
export const answerClashes: Answerer = (question) => {
  const { text, named, shelf } = question;
  if (named.length > 0 || !isFor(question, 'my-clashes', text, CLASHES)) return undefined;
  if (shelf.length === 0) return answer('my-clashes', [EMPTY_SHELF, topicById('mixing')?.answer]);

  const planned = new Map<string, string>();
  for (const when of WEEK.flatMap((day) => SLOTS.map((slot) => ({ day, slot })))) {
    if (planned.size >= SHOWN) break;
    for (const { key, message } of entryAt(question, when).conflicts) {
      if (!planned.has(key)) planned.set(key, `${capitalise(nameOfSlot(question, when))}: ${message}`);
    }
  }
  if (planned.size > 0) {
    return answer('my-clashes', [
      'This week’s routine needs a look.',
      bullets([...planned.values()].slice(0, SHOWN)),
    ]);
  }
  const strong = shelf.filter((product) => strongClasses(product).length > 0).slice(0, MOST_COMPARED);
  const possible = conflictsAmong(strong).slice(0, SHOWN);
  return answer('my-clashes', [
    sentences(
      'Nothing clashes in this week’s calendar.',
      possible.length > 0 && 'If you change it, keep these apart.',
    ),
    bullets(possible.map(({ message }) => message)),
  ]);
};

/** One card for each class that core's conflicts turn on. */
const STRONG_CARDS = ['retinoids', 'aha', 'salicylic-acid', 'pha', 'benzoyl-peroxide', 'vitamin-c'];

const anyOneOf = (names: string[]) => new Intl.ListFormat('en-GB', { type: 'disjunction' }).format(names);

/** "What can't I mix with retinol?" */
export const answerWhatClashes: Answerer = (question) => {
  const { gist, named, earlier, reference, shelf } = question;
  const [thing] = named[0] ?? earlier;
  if (!thing) return undefined;
  if (!showsAny(gist, WHAT_CLASHES) && topicOf(question, [thing])?.id !== 'mixing') return undefined;

  const product = asProduct(thing, reference);
  const strong = STRONG_CARDS.flatMap((id) => thingsById(id, [], reference)).map((other) => ({
    ...asProduct(other, reference),
    id: `another ${other.id}`,
    name: other.card?.family === 'retinoid' && product.traits.retinoid ? 'another retinoid' : other.name,
  }));
  const meeting = (severity: Conflict['severity']) =>
    strong
      .filter((other) => conflictsBetween(product, other)[0]?.severity === severity)
      .map(({ name }) => name);
  const [never, careful] = [meeting('block'), meeting('warning')];
  const own = shelf.filter((other) => conflictsBetween(product, other).length > 0);
  return answer(
    'mixing',
    [
      sentences(
        never.length > 0 && `Do not mix ${thing.name} in the same routine with ${anyOneOf(never)}.`,
        careful.length > 0 && `Go carefully if you layer ${thing.name} with ${anyOneOf(careful)}.`,
        never.length + careful.length > 0
          ? 'The reason is mostly irritation. Hydrators, niacinamide and moisturiser all go well with it.'
          : `I know of nothing that clashes with ${thing.name}.`,
      ),
      own.length > 0
        ? `On your shelf, keep it apart from ${namesOf(own)}.`
        : shelf.length > 0 && 'Nothing on your shelf clashes with it.',
    ],
    { about: [thing] },
  );
};
