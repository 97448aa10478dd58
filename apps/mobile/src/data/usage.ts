import { freshUsage, gradesLeft, localDay, usageSchema } from '@skingrade/core';
import { useToday } from './clock';
import { defineDocument } from './database';

export const usage = defineDocument('usage', usageSchema, () => freshUsage(localDay(new Date())));

export function useGradesLeft(): number | undefined {
  const used = usage.useValue();
  const today = useToday();
  return used && gradesLeft(used, today);
}
