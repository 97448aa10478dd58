import { addStep, bundledReference, onceOn, PROTOCOLS, setTick, startTitration } from '@skingrade/core';
import { askCoach } from '../data/coach/conversation';
import { sharesSummary } from '../data/coach/tables';
import { fillDraft } from '../data/draft';
import { layout } from '../data/layout';
import { updateProfile } from '../data/profile';
import { updateReference } from '../data/reference';
import { saveCheckIn } from '../data/routine/check-ins';
import { beginProtocol } from '../data/routine/protocols';
import { changeRoutine, unlessBlocked } from '../data/routine/store';
import { seedPremium } from './premium';
import { seedGrade } from './products';
import { checkIn, day, MONDAY, setToday, shelve } from './routine';
import { serve } from './server';

const DAILY = [0, 1, 2, 3, 4, 5, 6];

/** Two days of using every part of the app, through the actions that its screens call. Ends on the second. */
export async function seedEverything() {
  setToday(MONDAY);
  await updateProfile({
    skinType: 'sensitive',
    goals: ['tone', 'lines'],
    currency: 'EUR',
    reminderTime: '21:00',
    disclaimerAcceptedAt: new Date().toISOString(),
  });
  await seedGrade({ name: 'Sérum “Éclat” 美白', priceMinor: 1999, currency: 'EUR', sizeMl: 7.5 });
  await seedGrade({ name: 'Night Oil', inciText: 'Squalane, Retinol 0.3%, Tocopherol, Parfum' });
  await seedPremium();
  await fillDraft({ inciText: 'Aqua, Urea' });

  await shelve('Daily Moisturiser', { AM: DAILY, item: { openedAt: MONDAY, monthsAfterOpening: 6 } });
  await shelve('Vitamin C Serum');
  const retinol = await shelve('Retinol Serum');
  const acid = await shelve('Glycolic Acid Toner');
  await changeRoutine((routine, today) => startTitration(routine, retinol, today));
  await changeRoutine((routine, today) =>
    unlessBlocked(addStep(routine, { product: acid, slot: 'PM', schedule: onceOn(today) }, today, 'once')),
  );
  await changeRoutine((routine, date) => setTick(routine, { productId: 'daily', slot: 'AM', date }, true));
  await saveCheckIn(checkIn({ note: 'tingly, "mild"\nsecond line' }));
  setToday(day(1));
  for (const protocol of PROTOCOLS.filter(({ id }) => id === 'morning-vitamin-c'))
    await beginProtocol(protocol, {}, true);
  await saveCheckIn(checkIn({ irritation: 2 }));
  await askCoach('My chin is bleeding.');
  await sharesSummary.update(() => false);

  // Older than the bundled reference, so that it is stored and changes no grade.
  const actives = bundledReference.actives.filter(({ id }) => id === 'niacinamide');
  serve({
    reference: () => ({ ...bundledReference, version: '2026.1', actives, markers: [] }),
  });
  await updateReference();
  serve({});
}

/** The rows of every table, by its name, in order of id. */
export async function readEverything(tables = layout.tables) {
  const rows = await Promise.all(tables.map((table) => table.where()));
  return Object.fromEntries(
    tables.map(({ name }, index) => [name, rows[index]?.sort((a, b) => (a.id < b.id ? -1 : 1)) ?? []]),
  );
}
