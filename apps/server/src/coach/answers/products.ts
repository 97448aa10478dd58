import { anyOf, className, listOf, showsAny, SLOTS, whole } from '@skingrade/core';
import { isBarred } from '../last-check';
import { SHELF, WEAKEST } from '../reading/intents';
import { isFor, type Question } from '../reading/question';
import type { Owned } from '../reading/shelf';
import { ownedAs } from '../reading/things';
import { topicById } from '../topics';
import { answer, bullets, EMPTY_SHELF, sentences, type Answerer } from './answer';

/** A product's grade in the words of its report, or what it carries if it has none. */
export function describeProduct({ name, grade, traits }: Owned, { reference }: Question): string {
  if (!grade) {
    const carried =
      traits.classes.length > 0 && `I know that it carries: ${traits.classes.map(className).join(', ')}.`;
    return sentences(
      `${name} has no grade yet. Grade its ingredient list, and I can say whether it is dosed to work.`,
      carried,
    );
  }
  const verdict =
    grade.letter === 'none'
      ? `${name} has no letter.`
      : `${name} has grade ${grade.letter}, with ${grade.score} out of 100.`;
  const receipts = grade.receipts.flatMap(({ activeId, reason }) => {
    const active = reference.actives.find(({ id }) => id === activeId);
    const line = active && `${active.name}: ${reason}`;
    // A medicine's receipt states its strength.
    return line && !isBarred(line) ? line : [];
  });
  return [`${verdict} ${grade.verdict}`, bullets(receipts)].filter(Boolean).join('\n\n');
}

const OF_GRADE = whole(
  anyOf(`grade[ds]? scored?s? rated? rating (?:bad|low|good|high|poor|los[et])_(?:note|marks?) marked_down points
    under_?dosed decorative earn(?:ed|s)?`),
);
const GOT_LETTER =
  /\b(?:behind|justify|explain|for|made|makes|earn|earned|deserved?|get|got|gets|given|give|gave|only|just|is|isnt|not|graded|scored|rated)(?: \w+){0,4}? (?<!with )(?:an?|the|its|grade) ([abcdf])\b(?! serum)/;
const OF_A_FAULT = whole(
  anyOf(`(?:wrong|matter)_with didnt_do_better problem an?_[abcdf]_(?:on|for) \\d+_out_of_100 how_did(?:_\\w+){1,4}_do (?:dragg|pull|brought|bring|let|hold|held)\\w*(?:_\\w+){1,4}_(?:down|back) [bcdf]_(?:[.,]_)?why
    (?:a|an|only)_[abcdf](?=_[.,]|$) (?:do|did)_so_(?:badly|well|poorly) whys?(?:_\\w+){1,5}_so_(?:low|high)`),
);
const IN_GENERAL = whole(
  anyOf('mean means calculated in_general how_(?:does|do|is|are)_(?:the_|you_)?(?:grad|scor|rat)\\w+'),
);
const UNGRADED = whole(
  '(?:no|not|without an?|(?:doesnt|didnt|dont)(?: \\w+){0,3} (?:have|get) an?) (?:grade|graded|letter|score)',
);
const WHY = whole(
  'whys?|what ma[dk]es?|reason|how come|explain|what (?:is|was)|whats|what grade|what did|how did',
);

function asksOfGrade({ text, named, context, isFollowUp, meant }: Question): boolean {
  if (meant) return meant === 'my-grade';
  if (named.length === 0 && showsAny(text, SHELF)) return false;
  const isOwned = named.flat().some(({ owned }) => owned);
  if (IN_GENERAL.test(text) && !isOwned) return false;
  if (UNGRADED.test(text)) return isOwned;
  if (isOwned && (OF_GRADE.test(text) || OF_A_FAULT.test(text))) return true;
  const isParticular = named.length > 0 || /\b(?:my|this|that|it)\b/.test(text);
  const carriesOn =
    named.length > 0 ? /^(?:and|what about|how about)(?: [^ ]+){0,7}$/ : /^(?:but |and )?why\b/;
  return (
    (WHY.test(text) && (GOT_LETTER.test(text) || (OF_GRADE.test(text) && isParticular))) ||
    (isFollowUp && ['my-grade', 'my-shelf'].includes(context.subject?.topic ?? '') && carriesOn.test(text))
  );
}

/** "Why did my serum get a C?" The letter picks the product where no name does. */
export const answerGrade: Answerer = (question) => {
  if (!asksOfGrade(question)) return undefined;
  const { text, named, earlier, shelf } = question;
  const letter = GOT_LETTER.exec(text)?.[1]?.toUpperCase();
  const things = named.length > 0 ? named.flat() : earlier;
  const meant = [...new Set(things.flatMap((thing) => ownedAs(thing, shelf)))];
  const pool = named.length > 0 || meant.length > 0 ? meant : shelf;
  const lettered = pool.filter(({ grade }) => grade && grade.letter === letter);
  const found = (lettered.length > 0 ? lettered : meant).slice(0, 2);
  if (found.length > 0) {
    return answer(
      'my-grade',
      found.map((product) => describeProduct(product, question)),
      {
        about: found,
        next: ['How do I find a cheaper dupe?', 'How does grading work?'],
      },
    );
  }
  return answer('my-grade', [
    'I cannot tell which product on your shelf that is. Add it to your shelf and ask by name, or tap the grade on its report for the receipts.',
    topicById('grading')?.answer,
  ]);
};

const SHOWN = 10;

export const answerShelf: Answerer = (question) => {
  const { text, shelf } = question;
  if (!isFor(question, 'my-shelf', text, SHELF)) return undefined;
  if (shelf.length === 0) return answer('my-shelf', [EMPTY_SHELF]);
  const graded = shelf
    .filter(({ grade }) => grade && grade.letter !== 'none')
    .sort((a, b) => (b.grade?.score ?? 0) - (a.grade?.score ?? 0));
  const worstFirst = showsAny(text, [[WEAKEST]]);
  const ranked = worstFirst ? graded.toReversed() : graded;
  const rest = shelf.filter((product) => !graded.includes(product)).map(({ name }) => name);
  const lines = ranked.slice(0, SHOWN).map(({ name, grade }) => `${name}: grade ${grade?.letter ?? ''}`);
  return answer(
    'my-shelf',
    [
      lines.length > 0 &&
        `Your graded products, ${worstFirst ? 'weakest' : 'best'} first:\n${bullets(lines)}`,
      worstFirst && ranked[0]?.grade && `${ranked[0].name}: ${ranked[0].grade.verdict}`,
      rest.length > 0 && `On your shelf with no letter: ${listOf(rest, SHOWN)}.`,
    ],
    { about: ranked.slice(0, 1) },
  );
};

/** The products that the coming week uses. */
export const inUse = ({ shelf, context }: Question): Owned[] => {
  const ids = new Set(context.days.flatMap((day) => SLOTS.flatMap((slot) => day[slot])));
  return shelf.filter(({ id }) => ids.has(id));
};
