/** `approximate`: Android has not granted exact alarms, so it may hold a reminder back to save power. */
export type Delivery = 'onTime' | 'approximate' | 'refused';

export interface Notifier {
  /** Shows the system's question, if it has not been answered for good. */
  askPermission: () => Promise<void>;
  delivery: () => Promise<Delivery>;
  /** Opens the system's page on which the user can mend that delivery. */
  openSettings: (delivery: Exclude<Delivery, 'onTime'>) => Promise<void>;
  /** Replaces what is scheduled with a daily reminder at `time` (HH:MM), or with none. */
  schedule: (time: string | null) => Promise<void>;
  /** Also calls back for a tap that started the app. Returns the way to stop listening. */
  onTap: (listener: () => void) => () => void;
}

/** Downloads a daily event at `time` (HH:MM), for the user's own calendar. */
export type SaveCalendarEvent = (time: string) => Promise<void>;
