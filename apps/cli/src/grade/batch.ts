import { once } from 'node:events';
import {
  bundledReference,
  gradeInputSchema,
  gradeProduct,
  labelPercentSchema,
  parseDecimal,
} from '@skingrade/core';
import * as v from 'valibot';
import { readLines } from './input';
import { asJson } from './json';

/** Room for the longest list with every character escaped. */
const LINE_LIMIT = 200_000;

/** Spreadsheets export numbers as text, with either decimal mark. */
const percentSchema = v.pipe(
  v.unknown(),
  v.transform((value) => {
    const parsed = typeof value === 'string' ? parseDecimal(value, 100) : null;
    return parsed?.ok ? parsed.value : value;
  }),
  v.number(),
);

const lineSchema = v.pipe(
  v.string(),
  v.maxLength(LINE_LIMIT, `The line is longer than ${LINE_LIMIT} characters.`),
  v.regex(/\S/, 'The line is empty.'),
  v.parseJson(undefined, 'The line is not valid JSON.'),
  v.record(v.string(), v.unknown(), 'The line must be a JSON object.'),
  // Exports write null for a field that they lack.
  v.transform((fields) => Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== null))),
  v.object({
    ...gradeInputSchema.entries,
    labelPercents: v.optional(v.array(v.object({ ...labelPercentSchema.entries, percent: percentSchema }))),
  }),
);

function answer(line: string): string {
  const input = v.safeParse(lineSchema, line, { abortEarly: true });
  if (input.success) return asJson(gradeProduct(input.output, bundledReference));

  const [issue] = input.issues;
  const field = v.getDotPath(issue);
  const fault =
    issue.input === undefined
      ? 'is missing'
      : `holds ${issue.received.slice(0, 60)}, but needs ${issue.expected ?? 'another value'}`;
  const message = field === null ? issue.message : `The field ${field} ${fault}.`;
  return asJson({ ok: false, error: { code: 'invalidLine', message } });
}

/** Answers each line with a line, and reads no faster than the output is taken. */
export async function gradeBatch(file: string): Promise<void> {
  for await (const lines of readLines(file, LINE_LIMIT)) {
    const answers = lines.map((line) => `${answer(line)}\n`);
    if (!process.stdout.write(answers.join(''))) await once(process.stdout, 'drain');
  }
}
