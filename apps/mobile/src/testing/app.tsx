import { render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../app/App';
import { openFreshDatabase } from './database';
import { updateProfile } from '../data/profile';
import { queryClient } from '../data/query-client';
import { now } from '../data/schemas';

/** Renders the whole app at a path, on an empty SQLite database that `seed` may fill, with the disclaimer accepted. */
export async function renderApp({
  path = '',
  seed = async (): Promise<unknown> => undefined,
  onboarded = true,
} = {}) {
  await openFreshDatabase();
  if (onboarded) await updateProfile({ disclaimerAcceptedAt: now() });
  await seed();
  queryClient.setQueryData(['startup'], true);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(`skingrade://${path}`);
  render(<App />);
  const user = userEvent.setup();
  return {
    user,
    press: async (name: string | RegExp, role = 'button') =>
      user.press(await screen.findByRole(role, { name })),
  };
}
