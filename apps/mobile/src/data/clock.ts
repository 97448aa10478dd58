import { localDay, type Day } from '@skingrade/core';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const MINUTE_MS = 60_000;

/** Calls back as each minute begins, and on returning to the app, where timers may have slept. */
function subscribe(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const wait = () => {
    timer = setTimeout(
      () => {
        onChange();
        wait();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  };
  wait();
  const returning = AppState.addEventListener('change', onChange);
  return () => {
    clearTimeout(timer);
    returning.remove();
  };
}

/** A value that depends on the time. The component renders again only when that value changes. */
export const useNow = <Value extends string | boolean>(select: (now: Date) => Value): Value =>
  useSyncExternalStore(subscribe, () => select(new Date()));

export const useToday = (): Day => useNow(localDay);
