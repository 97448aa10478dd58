import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { execa } from 'execa';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const SERUM = 'Aqua, Niacinamide, Glycerin, Propanediol, Zinc PCA, Betaine, Xanthan Gum, Phenoxyethanol';
const LINE = JSON.stringify({ inciText: SERUM });
let folder;

beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'skingrade-cli-'));
  // Leaving the server out also shows that grading never loads it.
  await build({
    entryPoints: [fileURLToPath(new URL('../main.ts', import.meta.url))],
    outdir: folder,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    external: ['@skingrade/server'],
    banner: { js: "import { createRequire as r } from 'node:module'; const require = r(import.meta.url);" },
  });
});
afterAll(() => rm(folder, { recursive: true }));

const skingrade = (args, options = {}) =>
  execa('node', ['main.mjs', ...args], {
    cwd: folder,
    reject: false,
    env: { FORCE_COLOR: undefined },
    ...options,
  });
const grade = (input, ...args) => skingrade(['grade', ...args], { input });
const gradeJson = async (input, ...args) => JSON.parse((await grade(input, '--json', ...args)).stdout);
const answers = async (input) =>
  (await grade(input, '--jsonl', '-')).stdout.split('\n').map((line) => JSON.parse(line));

describe('skingrade grade', () => {
  it('refuses UTF-16 rather than misread it', async () => {
    const { exitCode, stderr } = await grade(
      Buffer.from('\ufeffAqua, Niacinamide 5%, Parfum\r\n', 'utf16le'),
    );
    expect([exitCode, stderr]).toEqual([1, expect.stringContaining('utf-8')]);
  });

  it('prints a report that fits 80 columns', async () => {
    const { stdout, exitCode } = await grade(`${SERUM}, Lactic Acid, Zzyzx`, '--studies');
    expect(exitCode).toBe(0);
    expect(stdout).toMatch(/^Grade A · 100\/100/);
    for (const part of [
      'Niacinamide: working',
      'works at 2% to 5%',
      '1% line',
      'Lactic acid',
      'https://doi.org/',
    ])
      expect(stdout).toContain(part);
    expect(stdout).toContain('Not recognised: Zzyzx');
    expect(stdout.split('\n').filter((line) => line.length > 80 && !line.includes('http'))).toEqual([]);
  });

  it('prints the documented JSON, with the whole receipt as the reason', async () => {
    expect(await gradeJson(`${SERUM}, Lactic Acid, Tretinoin`)).toMatchObject({
      score: 100,
      letter: 'A',
      rulesetVersion: expect.any(String),
      items: [
        {
          activeId: 'niacinamide',
          class: 'niacinamide',
          estimatedPercent: expect.any(Number),
          range: [expect.any(Number), expect.any(Number)],
          basis: 'position',
          status: 'working',
          subscore: 100,
          reason: expect.stringMatching(/before xanthan gum.*2% to 5%/is),
        },
      ],
      helpers: [{ activeId: 'lactic-acid' }],
      ungraded: [{ activeId: 'tretinoin', class: 'retinoid' }],
      ingredients: expect.arrayContaining([expect.objectContaining({ text: 'Betaine', name: 'betaine' })]),
    });
  });

  it('reads a file saved by Windows as it reads standard input', async () => {
    await writeFile(join(folder, 'list.txt'), `\ufeff${SERUM}\r\n`);
    expect(await gradeJson('', 'list.txt')).toEqual(await gradeJson(SERUM));
  });

  it.each(['l-ascorbic-acid=7.5', 'L-Ascorbic acid = 7,5', 'ascorbic acid=7,5%'])(
    'takes --percent %s',
    async (percent) => {
      const { items } = await gradeJson('', '--percent', percent, '--percent', 'retinol=0,3');
      expect(items.map((item) => [item.activeId, item.estimatedPercent])).toEqual([
        ['l-ascorbic-acid', 7.5],
        ['retinol', 0.3],
      ]);
    },
  );

  it('takes a name and a category', async () => {
    const result = await gradeJson(SERUM, '--name', 'Niacinamide 12% Serum', '--category', 'mask');
    expect(result).toMatchObject({ score: 70, category: 'mask' });
  });

  it.each([
    [1, 'Cannot read none.txt: no such file', ['none.txt']],
    [1, 'above 0 and at most 100', ['--percent', 'retinol=101']],
    [2, 'No active has that name', ['--percent', 'unicorn=2']],
    [2, 'is not a number', ['--percent', 'retinol=lots']],
    [2, 'Write it like', ['--percent', 'retinol']],
    [2, 'Allowed choices', ['--category', 'soup']],
    [2, 'cannot be used with', ['--jsonl', '--name', 'x']],
  ])('exits with %i and says "%s"', async (exitCode, message, args) => {
    expect(await grade(SERUM, ...args)).toMatchObject({
      exitCode,
      stdout: '',
      stderr: expect.stringContaining(message),
    });
  });

  it('gives a refusal as JSON when asked for JSON', async () => {
    const { stdout, exitCode } = await grade('Aqua, '.repeat(500_000), '--json');
    expect([exitCode, JSON.parse(stdout).error.code]).toEqual([1, 'tooLong']);
  });

  it('lets no control code through to the terminal', async () => {
    const codes = '\u001b[2J\u0007\u009b31m\u202e';
    const runs = await Promise.all([
      grade(`${SERUM}, x${codes}x`, '--name', codes),
      grade(`${SERUM}, x${codes}x`, '--json'),
      grade(SERUM, '--percent', `${codes}=1`),
      grade(SERUM, codes),
    ]);
    for (const { stdout, stderr } of runs) expect(stdout + stderr).toMatch(/^(?:[^\p{Cc}\u202e]|\n)+$/u);
  });

  it('has help and a version', async () => {
    expect(await grade('', '--help')).toMatchObject({
      exitCode: 0,
      stdout: expect.stringContaining('Exit codes'),
    });
    expect((await skingrade(['--version'])).stdout).toMatch(/^\d+\.\d+\.\d+$/);
  });
});

describe('skingrade grade --jsonl', () => {
  it('takes a percentage that was exported as text', async () => {
    const line = { inciText: '', labelPercents: [{ activeId: 'retinol', percent: '0,3' }] };
    expect(await answers(JSON.stringify(line))).toMatchObject([{ items: [{ estimatedPercent: 0.3 }] }]);
  });

  it('answers every line with a line, bad ones included', async () => {
    const lines = [
      `\ufeff${LINE}\r`,
      '',
      '{"inciText":',
      'null',
      '{"inciText":7}',
      '{"inciText":""}',
      JSON.stringify({ inciText: 'x'.repeat(1_000_000) }),
      JSON.stringify({ inciText: SERUM, name: null, labelPercents: null, sku: 'a\u2028b' }),
      JSON.stringify({ inciText: '', labelPercents: [{ activeId: 'retinol', percent: 0.01 }] }),
    ];
    const results = await answers(lines.join('\n'));
    expect(results.map((result) => result.letter ?? result.error.code).join(' ')).toBe(
      'A invalidLine invalidLine invalidLine invalidLine empty invalidLine A F',
    );
  });

  it('keeps lines and characters whole across the pieces of a long input', async () => {
    const results = await answers(
      `${JSON.stringify({ inciText: `${SERUM}, ${'水'.repeat(40)}` })}\n`.repeat(2000),
    );
    expect(results).toHaveLength(2000);
    expect(new Set(results.map((result) => JSON.stringify(result))).size).toBe(1);
  });

  it('answers a line before the input ends', async () => {
    const running = skingrade(['grade', '--jsonl']);
    running.stdin.write(`${LINE}\n`);
    const [answer] = await once(running.stdout, 'data');
    running.stdin.end();
    expect([JSON.parse(answer).letter, (await running).exitCode]).toEqual(['A', 0]);
  });

  it('stops quietly when its reader closes the pipe', async () => {
    await writeFile(join(folder, 'many.jsonl'), `${LINE}\n`.repeat(20_000));
    const running = skingrade(['grade', '--jsonl', 'many.jsonl'], { buffer: { stdout: false } });
    await once(running.stdout, 'data');
    running.stdout.destroy();
    expect(await running).toMatchObject({ exitCode: 0, stderr: '' });
  });
});
