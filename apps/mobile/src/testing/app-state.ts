import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Tells the app that the user has come back to it. */
export const returnToApp = () =>
  act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener('active')));
