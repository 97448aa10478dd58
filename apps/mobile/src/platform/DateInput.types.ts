import type { Day } from '@skingrade/core';

export interface DateInputProps {
  label: string;
  value: Day;
  latest: Day;
  onChange: (day: Day) => void;
}
