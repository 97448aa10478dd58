import { DOSE_ACCURACY } from '@skingrade/core';
import { screen } from '@testing-library/react-native';
import { renderApp } from '../../testing/app';

it('shows a worked example and the measured accuracy', async () => {
  await renderApp({ path: 'how-grading-works' });
  expect(await screen.findByText(`${100 - DOSE_ACCURACY.wrong} times in 100`)).toBeOnTheScreen();
  expect(screen.getByText(/^Niacinamide, about \d+%$/)).toBeOnTheScreen();
});
