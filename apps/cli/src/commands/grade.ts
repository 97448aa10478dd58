import {
  bundledReference,
  CATEGORIES,
  findActive,
  gradeProduct,
  parseDecimal,
  type Category,
  type LabelPercent,
} from '@skingrade/core';
import { InvalidArgumentError, Option, type Command } from 'commander';
import { gradeBatch } from '../grade/batch';
import { readList } from '../grade/input';
import { asJson } from '../grade/json';
import { EXIT } from '../terminal';

interface Options {
  name?: string;
  percent?: LabelPercent[];
  category?: Category;
  studies?: boolean;
  json?: boolean;
  jsonl?: boolean;
}

const HELP = `
Examples:
  echo "Aqua, Niacinamide, Glycerin, Phenoxyethanol" | skingrade grade
  skingrade grade list.txt --name "Night Serum" --percent retinol=0,3
  skingrade grade --jsonl products.jsonl > grades.jsonl

With --jsonl, each line in is {"inciText", "name"?, "labelPercents"?: [{"activeId", "percent"}]}
and each line out is a grade or {"error": {"code", "message"}}.

Exit codes:
  0  graded; with --jsonl, every line was answered
  1  the list was refused, or the file could not be read
  2  the options are wrong`;

function addPercent(text: string, earlier: LabelPercent[] = []): LabelPercent[] {
  const [name = '', figure, ...surplus] = text.split('=');
  if (figure === undefined || surplus.length > 0)
    throw new InvalidArgumentError('Write it like retinol=0.3.');
  const active = findActive(name, bundledReference);
  if (!active)
    throw new InvalidArgumentError(
      'No active has that name. Give it as the list does (ascorbic acid), or put a class total in --name ("Vitamin C 15%").',
    );
  const percent = parseDecimal(figure, 100);
  if (!percent.ok) throw new InvalidArgumentError(percent.message);
  return [...earlier, { activeId: active.id, percent: percent.value }];
}

async function gradeOne(file: string, { name, percent, category, studies, json }: Options): Promise<void> {
  if (file === '-' && process.stdin.isTTY) console.error('Paste the ingredient list, then press Ctrl-D.');
  const inciText = await readList(file);
  const result = gradeProduct({ inciText, name, category, labelPercents: percent }, bundledReference);
  if (json) {
    console.log(asJson(result, 2));
    if (!result.ok) process.exitCode = EXIT.failed;
  } else if (result.ok) {
    const { report } = await import('../grade/report');
    const width = Math.min(process.stdout.columns || 80, 100);
    console.log(report(result.grade, { name, width, actives: studies ? bundledReference.actives : [] }));
  } else {
    throw new Error(result.error.message);
  }
}

export function addGradeCommand(program: Command): void {
  program
    .command('grade')
    .description('grade an ingredient list, or many')
    .argument('[file]', 'a UTF-8 text file, or - for standard input', '-')
    .option('--name <text>', 'the product’s name, which may state percentages')
    .option('--percent <active=n>', 'a percentage from the label, by id or name; repeatable', addPercent)
    .addOption(new Option('--category <category>', 'inferred from the name if left out').choices(CATEGORIES))
    .option('--studies', 'list the studies behind each range in the report')
    .option('--json', 'print the grade as JSON')
    .addOption(
      new Option('--jsonl', 'grade one product for each JSON line').conflicts([
        'name',
        'percent',
        'category',
      ]),
    )
    .addHelpText('after', HELP)
    .action((file: string, options: Options) => (options.jsonl ? gradeBatch(file) : gradeOne(file, options)));
}
