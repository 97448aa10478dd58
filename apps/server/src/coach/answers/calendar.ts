import {
  addDays,
  capitalise,
  CYCLE_LABELS,
  describeWeekdays,
  EMPTY_ROUTINE,
  onceOn,
  routineEntry,
  showsAny,
  SLOTS,
  weekday,
  weekdayName,
  whole,
  type CoachSubject,
  type Routine,
  type RoutineEntry,
} from '@skingrade/core';
import type { Draft } from '../model';
import { A_DAY, MORNING, NIGHT, STEPS, STEPS_IN_CALENDAR, WEEK_AHEAD } from '../reading/intents';
import { isFor, todayOf, type Question } from '../reading/question';
import { isHarsh, type Owned } from '../reading/shelf';
import { topicById } from '../topics';
import { answer, bullets, namesOf, type Answerer } from './answer';
import { irritationNote } from './check-ins';

type When = NonNullable<CoachSubject['when']>;

export const WEEK = [0, 1, 2, 3, 4, 5, 6] as const;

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

const [IN_THE_MORNING, AT_NIGHT, ON_A_DAY] = [whole(MORNING), whole(NIGHT), whole(A_DAY)];

/** The slot that a message speaks of. What it leaves unsaid is as in the last reply, or else tonight. */
export function whenOf(question: Question): When {
  const { text, isFollowUp, context } = question;
  const last = isFollowUp ? context.subject?.when : null;
  const slot = IN_THE_MORNING.test(text) ? 'AM' : AT_NIGHT.test(text) ? 'PM' : (last?.slot ?? 'PM');
  const named = WEEK.find((day) => text.includes(weekdayName(addDays(todayOf(question), day)).toLowerCase()));
  if (/\btomorrow/.test(text)) return { slot, day: 1 };
  if (ON_A_DAY.test(text)) return { slot, day: named ?? 0 };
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
    when.day === 0 &&
      when.slot === 'PM' &&
      steps.some(({ product }) => isHarsh(product)) &&
      irritationNote(question),
  ];
}

function weekAhead(question: Question): Draft {
  const nights = WEEK.map((day) => {
    const { cycleType, steps } = entryAt(question, { day, slot: 'PM' });
    const strong = steps.map(({ product }) => product).filter(isHarsh);
    const kind = steps.length > 0 ? CYCLE_LABELS[cycleType].toLowerCase() : 'nothing planned';
    const name = capitalise(nameOfSlot(question, { day, slot: 'PM' }));
    return `${name}: ${kind}${strong.length > 0 ? ` (${namesOf(strong)})` : ''}`;
  });
  return answer('my-routine', [`Your next seven nights:\n${bullets(nights)}`], {
    next: ['What do I use tonight?', 'Does anything in my routine clash?'],
  });
}

export const answerSteps: Answerer = (question) => {
  const { text, named, isFollowUp, context } = question;
  // "What comes after my cleanser tonight?" is still about the whole slot.
  if (named.length > 0 && question.meant !== 'my-routine') return undefined;
  const namesSlot = IN_THE_MORNING.test(text) || AT_NIGHT.test(text);
  const hasSteps = context.days.some(({ AM, PM }) => AM.length + PM.length > 0);
  const asks =
    (isFollowUp && context.subject?.topic === 'my-routine' && (namesSlot || ON_A_DAY.test(text))) ||
    isFor(question, 'my-routine', text, hasSteps ? [...STEPS, ...STEPS_IN_CALENDAR] : STEPS);
  const isOfWeek = hasSteps && !ON_A_DAY.test(text) && showsAny(text, WEEK_AHEAD);
  if (isOfWeek && (asks || !question.meant)) return weekAhead(question);
  if (!asks) return undefined;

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
