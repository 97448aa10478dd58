export interface TimeInputProps {
  label: string;
  /** HH:MM. */
  value: string;
  onChange: (time: string) => void;
}
