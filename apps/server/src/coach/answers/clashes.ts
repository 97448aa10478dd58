import { anyOf, capitalise, SLOTS, whole } from '@skingrade/core';
import { topicById } from '../topics';
import { answer, bullets, EMPTY_SHELF, type Answerer } from './answer';
import { entryAt, nameOfSlot } from './calendar';
import { conflictsAmong } from './pairs';

const CLASHING = whole(
  anyOf(
    'clash\\w* conflict\\w* incompatible bad_(?:combo|combination|mix)\\w* (?:ok|okay|fine|work|go|play)_(?:\\w+_){0,2}together interact\\w* (?:not|shouldnt|cant)(?:_\\w+){0,3}_(?:mix\\w*|together|combine\\w*) safe_(?:\\w+_){0,2}together',
  ),
);
const OWN = whole('my (?:\\w+ )?(?:routine|shelf|products|calendar|week|stuff)|i (?:own|have|use)');
const SHOWN = 4;

/** "Does anything on my shelf clash?" */
export const answerClashes: Answerer = (question) => {
  const { text, named, shelf } = question;
  if (named.length > 0 || !CLASHING.test(text) || !OWN.test(text)) return undefined;
  if (shelf.length === 0) return answer('my-clashes', [EMPTY_SHELF, topicById('mixing')?.answer]);

  const planned = new Map<string, string>();
  for (const when of ([0, 1, 2, 3, 4, 5, 6] as const).flatMap((day) =>
    SLOTS.map((slot) => ({ day, slot })),
  )) {
    if (planned.size >= SHOWN) break;
    for (const { key, message } of entryAt(question, when).conflicts) {
      if (!planned.has(key)) planned.set(key, `${capitalise(nameOfSlot(question, when))}: ${message}`);
    }
  }
  if (planned.size > 0) {
    return answer('my-clashes', [
      `This week’s routine needs a look:\n${bullets([...planned.values()].slice(0, SHOWN))}`,
    ]);
  }
  const strong = shelf.filter(({ traits }) => traits.classes.length > 0);
  const possible = conflictsAmong(strong.slice(0, 30))
    .slice(0, SHOWN)
    .map(({ message }) => message);
  return answer('my-clashes', [
    'Nothing clashes in this week’s calendar.',
    possible.length > 0 && `Keep these apart if you change it:\n${bullets(possible)}`,
  ]);
};
