import { capitalise, whole } from '@skingrade/core';
import { asProduct, ownedAs, thingOfProduct } from '../reading/things';
import { answer, sentences, type Answerer } from './answer';
import { A_DAY, entryAt, nameOfSlot, scheduleOf, whenOf } from './calendar';
import { conflictsWith, reasonFor } from './conflicts';

const MAY_I = whole(
  '(?:can|could|should|do|may|am) i|(?:ok|okay|safe|fine) to|is (?:it|tonight|today|tomorrow)',
);
const WHICH_NIGHT = whole('(?:when|which|what)(?: \\w+){0,2} (?:next|nights?|days?)|next \\w+ night');

/** "Can I use my toner tonight?" and "When is my next retinol night?" */
export const answerFit: Answerer = (question) => {
  const { text, named, earlier, shelf, reference, context } = question;
  const [thing] = named[0] ?? earlier;
  if (!thing || named.length > 1 || context.days.length === 0) return undefined;
  const own = ownedAs(thing, shelf);
  const schedules = () => sentences(...own.slice(0, 3).map((product) => scheduleOf(product, question)));
  if (WHICH_NIGHT.test(text) && schedules()) return answer('my-routine', [schedules()], { about: [thing] });
  if (!A_DAY.test(text) || !MAY_I.test(text)) return undefined;

  const when = whenOf(question);
  const slot = nameOfSlot(question, when);
  const planned = entryAt(question, when).steps.map(({ product }) => product);
  const already = planned.find(({ id }) => own.some((product) => product.id === id));
  const [clash] = conflictsWith(already ?? asProduct(thing, reference), planned);
  const reply = (...paragraphs: string[]) => answer('my-routine', paragraphs, { about: [thing], when });
  if (clash) {
    const verdict = clash.severity === 'block' ? `Not ${slot}.` : `${capitalise(slot)}, only with care.`;
    return reply(`${verdict} ${reasonFor(clash, [thing, ...shelf.map(thingOfProduct)])}`, schedules());
  }
  if (already) return reply(`Yes, ${already.name} is in your calendar for ${slot}.`);
  return reply(
    `Your calendar does not have ${thing.name} ${slot}, though nothing there clashes with it.`,
    sentences(schedules(), thing.card?.use[when.slot === 'AM' ? 'time' : 'often']),
  );
};
