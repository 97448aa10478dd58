import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { coachMessages } from '../../data/coach/tables';
import { saveCheckIn } from '../../data/routine/check-ins';
import { renderApp } from '../../testing/app';
import { seedPremium } from '../../testing/premium';
import { checkIn, shelve } from '../../testing/routine';

const DAILY = [0, 1, 2, 3, 4, 5, 6];
const SUBJECT = { topic: 'retinol', things: ['retinol'], when: null };
const ANSWER = { kind: 'answer', text: 'Go slowly.', subject: SUBJECT, suggestions: ['Morning or night?'] };
const refusal = (status, code, message) => [{ error: { code, message } }, status];

/** Opens the coach on a stand-in for the server, which gives these replies in turn and records what it is sent. */
async function openCoach(...replies) {
  const sent = [];
  let premium = true;
  globalThis.fetch = async (url, { body }) => {
    const json = (value, status = 200) => new Response(JSON.stringify(value), { status });
    if (url.endsWith('/entitlement') && !premium) return json({ premium, plan: null, expiresAt: null });
    if (!url.endsWith('/api/coach') || replies.length === 0) throw new TypeError('Network request failed');
    sent.push(JSON.parse(body));
    const [value, status] = [replies.shift()].flat();
    premium = status !== 402;
    return json(value, status);
  };
  const app = await renderApp({
    path: 'coach',
    seed: async () => {
      await seedPremium();
      await shelve('Retinol Serum', { PM: DAILY, inciText: 'Squalane, Retinol' });
      await saveCheckIn(checkIn({ irritation: 2, note: 'a private note' }));
    },
  });
  const say = async (message) => {
    fireEvent.changeText(await screen.findByLabelText('Message'), message);
    await app.press('Send');
  };
  return { ...app, sent, say };
}

afterEach(() => act(() => onlineManager.setOnline(true)));

it('shows what it will send, sends that and no more, and carries the subject on', async () => {
  const { press, sent } = await openCoach(ANSWER, { ...ANSWER, text: 'At night.', remaining: 3 });
  await screen.findByText(/1 shelf product, the coming week’s routine and the scores of 1 check-in/);
  await press('What do I use tonight?');
  await press('Morning or night?');
  await screen.findByText('At night.');

  expect(sent[0].context).toMatchObject({
    shelf: [{ name: 'Retinol Serum' }],
    checkIns: [{ irritation: 2 }],
  });
  expect(sent[1]).toMatchObject({ message: 'Morning or night?', context: { subject: SUBJECT } });
  expect(JSON.stringify(sent[1])).not.toMatch(/private note|Squalane|tonight|Go slowly/);
  expect(await screen.findByText('3 messages left today')).toBeOnTheScreen();
});

it('sends no summary once the user has turned that off', async () => {
  const { press, say, sent } = await openCoach(ANSWER);
  await press('What is sent');
  await press('Send this summary with my messages', 'checkbox');
  await screen.findAllByText('Not sent');
  await press('Close');
  await say('Hello');
  await screen.findByText('Go slowly.');
  expect(sent).toEqual([{ message: 'Hello', context: {} }]);
});

it.each([
  ['Coach unavailable, try again', refusal(500, 'internal', 'Something went wrong.')],
  ['No more today.', refusal(429, 'daily_cap', 'No more today.')],
])('says "%s", keeps the typed message, and still refers a red flag', async (problem, reply) => {
  const { say, sent } = await openCoach(reply);
  await say('Is retinol any good?');
  await screen.findByText(problem);
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Is retinol any good?');
  expect(await coachMessages.count()).toBe(0);

  await say('my cheek is oozing');
  await screen.findByText('Please see a doctor');
  expect(sent).toHaveLength(1);
});

it('locks when the server says that the plan has ended, and leaves the history to read and clear', async () => {
  const { press, say } = await openCoach(
    ANSWER,
    refusal(402, 'premium_required', 'This is part of Premium.'),
  );
  await say('Hello');
  await screen.findByText('Go slowly.');
  await say('Again');
  await screen.findByRole('button', { name: 'Unlock the coach' });
  expect(screen.getByText('Go slowly.')).toBeOnTheScreen();
  await press('Clear history');
  await press('Clear conversation');
  await waitFor(async () => expect(await coachMessages.count()).toBe(0));
});

it('closes the field offline', async () => {
  await openCoach();
  const field = await screen.findByLabelText('Message');
  act(() => onlineManager.setOnline(false));
  expect(field).toBeDisabled();
});
