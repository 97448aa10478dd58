import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { watchConnection } from '../platform/connection';

onlineManager.setEventListener(watchConnection);

const subscribe = (onChange: () => void) => onlineManager.subscribe(onChange);

/** Whether the device has a network. The server may still be out of reach. */
export const useOnline = (): boolean => useSyncExternalStore(subscribe, () => onlineManager.isOnline());
