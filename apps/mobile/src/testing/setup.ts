import logger from '@nozbe/watermelondb/utils/common/logger';
import { notifyManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';
import { queryClient } from '../data/query-client';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('node:crypto').randomUUID() }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

logger.silence();
configure({ asyncUtilTimeout: 20_000 });
notifyManager.setNotifyFunction((notify) => void act(notify));
queryClient.setDefaultOptions({
  queries: { ...queryClient.getDefaultOptions().queries, gcTime: Infinity },
  mutations: { ...queryClient.getDefaultOptions().mutations, gcTime: Infinity },
});

beforeEach(() => {
  globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));
});
