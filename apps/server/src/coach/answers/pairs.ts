import {
  anyOf,
  capitalise,
  inOrderOfApplication,
  isSunscreen,
  showsAny,
  whole,
  type Conflict,
} from '@skingrade/core';
import type { Draft } from '../model';
import { A_DAY } from '../reading/intents';
import type { Question } from '../reading/question';
import { asProduct, isKind, type Thing } from '../reading/things';
import { answer, bullets, namesOf, sentences, type Answerer } from './answer';
import { conflictsAmong, reasonFor } from './conflicts';
import { topicOf } from './general';

const SAME_SLOT = 'together mix\\w* combin\\w+ layer\\w* same_(?:time|night|day|routine|evening|morning)';
const ORDER = whole(
  anyOf(
    'before after first order (?<![.,]_)then on_top under(?!_(?:dosed|(?:my_|the_)?eyes?)) (?<!(?:for|choose|pick|prefer)(?:_\\w+){1,3}_)over',
  ),
);
const TOGETHER = whole(
  anyOf(`${SAME_SLOT} with(?!_\\w+_skin) pair\\w* alongside both clash\\w* conflict\\w* compatible cancel\\w* interact\\w*
    as_well alternate stack\\w*`),
);
const SURELY_TOGETHER = whole(anyOf(`${SAME_SLOT} us(?:e|ed|ing)(?:_\\w+){0,4}_with`));
const VERSUS = whole(
  anyOf(`v vs versus diff (?<!(?:gap|wait|time|swap|switch|alternate|long|minutes)_)between against apart_from stronger gentler harsher milder differen\\w+ differ compar\\w+ better instead than same_(?:as|thing) or(?!_not?\\b) works?_like
    as_(?:good|effective|well_as) go_for choose pick prefer swap switch\\w* replace`),
);
/** "Is hyaluronic acid an exfoliant?" asks about the first alone. */
const CLASSIFYING = /^(?:is|are|does) (?:\w+ ){1,4}(?:an?|count as|exfoliate)\b/;

const ADDING = whole(anyOf('add adding too(?=_\\.|$) also still same ok okay safe fine problem'));
const BRIEF = 8;
const POINTS_BACK = whole(
  anyOf(`(?:use|mix|layer|combine|put|apply|pair|add|with|before|after|over|under|than|to)_(?:it|that|this|them|those|these)
    (?:it|that|this|they)_(?:(?:go|goes|work|works|ok|okay|fine|safe|good|better|be|used|to|use|well)_){0,3}(?:with|before|after|over|under|than) ^(?:and|what_about|how_about|what_if) as_well too(?=_\\.|$)`),
);

function adviceOn({ severity, rule }: Conflict): [verdict: string, remedy: string] {
  if (severity === 'warning') {
    return [
      'You can, but with caution.',
      'It is gentler to separate them: one in the morning and one at night, or on alternate days.',
    ];
  }
  return [
    'No, not in the same routine.',
    rule === 'retinoidWithPeroxide'
      ? 'Keep them apart: benzoyl peroxide in the morning, and the retinoid at night.'
      : 'Use them on different nights instead, with sunscreen each morning.',
  ];
}

/** Something whose actives are not known, and which could well hold an acid or a retinoid. */
function isUnknown({ card, owned }: Thing): boolean {
  const category = owned ? owned.traits.category : card?.category;
  const isRead = owned && (owned.grade !== null || owned.traits.classes.length > 0);
  return !isRead && ['toner', 'serum', 'mask', 'peel', 'other'].includes(category ?? '');
}

function pairAnswer(groups: Thing[][], { reference, text }: Question): Draft {
  const things = [...new Map(groups.flat().map((thing) => [thing.id, thing])).values()];
  const products = things.map((thing) => asProduct(thing, reference));
  const extras = { about: things, next: ['Which goes in the morning?', 'How often should I use them?'] };
  // Two meanings of one name are not being used together.
  const conflicts = conflictsAmong(products).filter(
    ({ productIds }) =>
      !groups.some((group) => productIds.every((id) => group.some((thing) => thing.id === id))),
  );
  if (conflicts[0]) {
    const [verdict, remedy] = adviceOn(conflicts[0]);
    return answer(
      'pair',
      [verdict, bullets(conflicts.slice(0, 4).map((one) => reasonFor(one, things))), remedy],
      extras,
    );
  }

  const retinoids = products.flatMap(({ traits }) => traits.retinoid ?? []);
  const unknown = things.filter(isUnknown);
  const fine = `${namesOf(things)} can be used together: I know of no clash between them.`;
  const order = `Apply ${inOrderOfApplication(products)
    .map(({ name }) => name)
    .join(', then ')}.`;
  const areSplit =
    retinoids.length > 0 && products.some((one) => one.traits.acidVitaminC || isSunscreen(one));
  const asksOrder = ORDER.test(text);
  return answer(
    asksOrder && things.every(isKind) ? 'order' : 'pair',
    [
      asksOrder ? sentences(order, capitalise(fine)) : sentences(`Yes, ${fine}`, !areSplit && order),
      sentences(
        areSplit &&
          'The usual way is still to split them, with the retinoid at night and the other in the morning.',
        retinoids.includes('prescription') && 'Your prescriber has the last word.',
        unknown.length > 0 &&
          `That assumes no acid or retinoid in ${unknown.some(isKind) ? 'the ' : ''}${namesOf(unknown)}, whose ingredients I cannot see.`,
      ),
    ],
    extras,
  );
}

function comparison(things: Thing[]): Draft {
  const describe = ({ owned, card, name }: Thing) =>
    owned?.grade ? `${name}: ${owned.grade.verdict}` : card?.answer;
  const descriptions = [...new Set(things.map(describe))].filter(Boolean);
  return answer('compare', descriptions.length > 0 ? descriptions : ['Grade both, and I can compare them.'], {
    about: things,
    next: ['Can I use them together?'],
  });
}

/** The things that a message sets side by side, with those that it carries over from the last reply. */
function groupsOf({ named, earlier, text, context }: Question): Thing[][] {
  const [fresh, ...more] = named;
  if (more.length > 0) return named;
  const joins = TOGETHER.test(text) || ORDER.test(text);
  if (!fresh) return joins && !showsAny(text, [[A_DAY]]) ? earlier.map((thing) => [thing]) : [];
  const kept = earlier.find((thing) => fresh.every(({ id }) => id !== thing.id));
  // A longer message that names a thing of its own must point at the last one.
  const isLinked = text.split(' ').length <= BRIEF || POINTS_BACK.test(text);
  return kept && isLinked && (joins || context.subject?.topic === 'pair' || /\bthan\b/.test(text))
    ? [[kept], fresh]
    : named;
}

export const answerPair: Answerer = (question) => {
  const { text } = question;
  const groups = groupsOf(question);
  if (groups.length < 2) return undefined;

  const topic = topicOf(question, groups.flat());
  const joins = TOGETHER.test(text) || ORDER.test(text);
  const isVersus = VERSUS.test(text) && !ORDER.test(text) && !SURELY_TOGETHER.test(text);
  if (
    ['skin-cycling', 'pilling', 'sandwich'].includes(topic?.id ?? '') ||
    (CLASSIFYING.test(text) && !joins && !isVersus)
  )
    return undefined;

  if (question.areApart && !joins && !isVersus && !ADDING.test(text)) return undefined;

  const particular = groups.filter((group) => !group.some(isKind));
  if (particular.length >= 2)
    return isVersus ? comparison(particular.flat()) : pairAnswer(particular, question);

  // "Do I need sunscreen with retinol?" names two things, and is still not about a clash.
  if (topic && !topic.broad && topic.id !== 'mixing' && topic.id !== 'order') return undefined;
  if (!isVersus && /\bneed\b/.test(text)) return undefined;
  if (isVersus) return comparison(groups.flat());
  return joins ? pairAnswer(groups, question) : undefined;
};
