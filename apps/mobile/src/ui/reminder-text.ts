/** It can show on a locked screen or in a shared calendar, so it names no product and no score. */
export const REMINDER_TEXT = {
  title: 'Time for your skin check-in',
  body: 'Tick off your routine and rate how your skin feels today.',
};
