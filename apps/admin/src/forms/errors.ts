import { parseDecimal } from '@skingrade/core';
import * as v from 'valibot';

export type Errors = Record<string, string>;

interface Issue {
  /** A dotted path into the form's values. */
  field: string;
  message: string;
}

const valueAt = (values: unknown, path: string): unknown =>
  path
    .split('.')
    .reduce((value, step) => (value as Record<string, unknown> | null | undefined)?.[step], values);

/** A number field holds text only if it could not be read, and the reader's words say why best. */
function explain({ field, message }: Issue, values: unknown): string {
  const value = valueAt(values, field);
  const parsed = message === 'Enter a number.' && typeof value === 'string' && parseDecimal(value);
  return parsed && !parsed.ok ? parsed.message : message;
}

/** The first message for each input. One for a list's name or a range's end goes to the list or the range. */
export function errorsOf(issues: readonly Issue[], values: unknown): Errors {
  const errors: Errors = {};
  for (const issue of issues) errors[issue.field.replace(/\.\d+$/, '')] ??= explain(issue, values);
  return errors;
}

/** Checks a form with the schema that the server checks its request with. */
export const checkWith =
  (schema: v.GenericSchema) =>
  (values: unknown): Errors => {
    const issues = v.safeParse(schema, values).issues ?? [];
    return errorsOf(
      issues.map((issue) => ({ field: v.getDotPath(issue) ?? '', message: issue.message })),
      values,
    );
  };
