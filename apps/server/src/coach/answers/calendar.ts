import {
  addDays,
  anyOf,
  capitalise,
  CYCLE_LABELS,
  describeWeekdays,
  EMPTY_ROUTINE,
  localDay,
  onceOn,
  routineEntry,
  SLOTS,
  weekday,
  WEEKDAY_NAMES,
  weekdayName,
  whole,
  type CoachSubject,
  type Routine,
  type RoutineEntry,
} from '@skingrade/core';
import type { Question } from '../reading/question';
import type { Owned } from '../reading/shelf';
import { topicById } from '../topics';
import { answer, bullets, type Answerer } from './answer';

type When = NonNullable<CoachSubject['when']>;

export const WEEK = [0, 1, 2, 3, 4, 5, 6] as const;

export const todayOf = ({ context }: Question) => context.today ?? localDay(new Date());

/** One slot, as the calendar shows it. The next morning is there for the sunscreen rule. */
export function entryAt(question: Question, { day, slot }: When): RoutineEntry {
  const date = addDays(todayOf(question), day);
  const stepsOf = (offset: number, slot: When['slot']) =>
    (question.context.days[day + offset]?.[slot] ?? []).map((productId) => ({
      productId,
      slot,
      source: 'user',
      ...onceOn(addDays(date, offset)),
    }));
  const assignments = [...stepsOf(0, slot), ...stepsOf(1, 'AM')];
  const products = question.shelf.filter(({ id }) => assignments.some(({ productId }) => productId === id));
  const routine: Routine = { ...EMPTY_ROUTINE, products, assignments };
  return routineEntry(routine, date, slot);
}

/** When the coming week has a product. A prescribed one is left to its prescriber. */
export function scheduleOf({ id, name, traits }: Owned, question: Question): string | undefined {
  if (question.context.days.length === 0 || traits.retinoid === 'prescription') return undefined;
  const uses = SLOTS.flatMap((slot) => {
    const days = WEEK.filter((day) => question.context.days[day]?.[slot].includes(id));
    const weekdays = days.map((day) => weekday(addDays(todayOf(question), day)));
    return days.length > 0
      ? `${slot === 'AM' ? 'in the morning' : 'at night'} (${describeWeekdays(weekdays)})`
      : [];
  });
  return uses.length > 0
    ? `This week your calendar has ${name} ${uses.join(' and ')}.`
    : `${name} is not in your calendar this week.`;
}

const WEEKDAY = whole(WEEKDAY_NAMES.join('|').toLowerCase());
const MORNING = whole('mornings?|daytime|woke|wake|(?:the|my|in|for|tomorrow|this) am|^am(?! i)');
const NIGHT = whole('tonight|tonights|nights?|evening|pm|bed|bedtime|nighttime');
export const A_DAY = whole(
  `tonights?|todays?|tomorrows?|this (?:mornings?|evenings?|am|pm)|${WEEKDAY.source}`,
);

/** The slot that a message speaks of. What it leaves unsaid is as in the last reply, or else tonight. */
export function whenOf(question: Question): When {
  const { text, isFollowUp, context } = question;
  const last = isFollowUp ? context.subject?.when : null;
  const slot = MORNING.test(text) ? 'AM' : NIGHT.test(text) ? 'PM' : (last?.slot ?? 'PM');
  const named = WEEK.find((day) => text.includes(weekdayName(addDays(todayOf(question), day)).toLowerCase()));
  if (/\btomorrow/.test(text)) return { slot, day: 1 };
  if (A_DAY.test(text)) return { slot, day: named ?? 0 };
  // "And in the morning?" after a night means the morning that follows it.
  return { slot, day: last?.slot === 'PM' && slot === 'AM' ? (WEEK[last.day + 1] ?? 0) : (last?.day ?? 0) };
}

export function nameOfSlot(question: Question, { day, slot }: When): string {
  if (day === 0) return slot === 'AM' ? 'this morning' : 'tonight';
  const date = day === 1 ? 'tomorrow' : weekdayName(addDays(todayOf(question), day));
  return `${date} ${slot === 'AM' ? 'morning' : 'night'}`;
}

function describeSlot(question: Question, when: When) {
  const { steps, conflicts, cycleType } = entryAt(question, when);
  const name = nameOfSlot(question, when);
  if (steps.length === 0) {
    const usual =
      when.slot === 'AM'
        ? 'cleanser, any serum, moisturiser, then sunscreen'
        : 'cleanser, one active if you use any, then moisturiser';
    return [
      `I see nothing in your calendar for ${name}. The usual order is ${usual}. Add your steps on the Routine tab, and I will put them in order.`,
    ];
  }
  const kind = CYCLE_LABELS[cycleType].toLowerCase();
  const heading =
    when.slot === 'PM'
      ? `${capitalise(name)} is ${/^e/.test(kind) ? 'an' : 'a'} ${kind} night. In this order:`
      : `${capitalise(name)}, in this order:`;
  const list = steps.map(({ product }, index) => `${index + 1}. ${product.name}`).join('\n');
  const warnings = conflicts.slice(0, 3).map(({ message }) => message);
  return [
    `${heading}\n${list}`,
    warnings.length > 0 && `Take care:${warnings.length > 1 ? '\n' : ' '}${bullets(warnings)}`,
  ];
}

const ASKS_STEPS = whole(
  anyOf(`whats?(?:_\\w+){0,5}_(?:use|using|apply|applying|put|wear|do|doing|on|planned|scheduled|up|next) routine steps order
    schedule plan lineup line_up which_(?:products?|ones?|night) what_night whats_(?:for_)?(?:tonight|tomorrow|today)`),
);
const OWN_ROUTINE = whole(
  `(?:whats|what is|show|tell|list|give|remind|through|order)(?: \\w+){0,5} my (?:(?:morning|night|evening|am|pm|nighttime) (?:routine|steps|products|order|line ?up))`,
);
const OWN_STEPS = whole(
  'my (?:routine|steps|products|stuff)|which products|what goes on|what (?:do|should) i (?:use|apply|put on)(?! (?:for|if|to|on my))',
);

export const answerSteps: Answerer = (question) => {
  const { text, named, isFollowUp, context } = question;
  const namesSlot = MORNING.test(text) || NIGHT.test(text);
  const hasSteps = context.days.some(({ AM, PM }) => AM.length + PM.length > 0);
  const asks =
    (isFollowUp && context.subject?.topic === 'my-routine' && (namesSlot || A_DAY.test(text))) ||
    (A_DAY.test(text) &&
      ASKS_STEPS.test(text) &&
      !/\b(?:pimple|zit|spot|wedding|party|date|flight|sunburn\w*)\b/.test(text)) ||
    OWN_ROUTINE.test(text) ||
    (hasSteps &&
      OWN_STEPS.test(text) &&
      (namesSlot || /\b(?:order|layer|whats my routine|what is my routine)\b/.test(text)));
  if (!asks || named.length > 0) return undefined;

  const when = whenOf(question);
  const slots = namesSlot || isFollowUp ? [when] : SLOTS.map((slot) => ({ ...when, slot }));
  const paragraphs =
    hasSteps || slots.length === 1
      ? slots.flatMap((slot) => describeSlot(question, slot))
      : [
          'I see nothing in your calendar yet: add your steps on the Routine tab.',
          topicById('order')?.answer,
        ];
  return answer('my-routine', paragraphs, {
    when,
    next: [
      when.slot === 'PM' ? 'And in the morning?' : 'And at night?',
      ...(when.day === 0 ? ['What about tomorrow?'] : []),
    ],
  });
};
