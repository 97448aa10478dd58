import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { catalogRows, hasRealData, realDataPath } from '@skingrade/core/testing';
import { percentile, printFigures } from '../scripts/figures';
import { withReaderPage } from './photos/page';
import { scoreReading, type Score } from './photos/score';

interface Sample {
  names: string[];
  uri: string;
}

const RENDERED = 24;

function realPhotos(): Sample[] {
  const lines = readFileSync(realDataPath('label-photos', 'transcripts.jsonl'), 'utf8').trim().split('\n');
  return lines.map((line) => {
    const { image, ingredients } = JSON.parse(line) as { image: string; ingredients: string[] };
    const photo = readFileSync(realDataPath('label-photos', image), 'base64');
    return { names: ingredients, uri: `data:image/jpeg;base64,${photo}` };
  });
}

async function renderedPhotos(page: Page): Promise<Sample[]> {
  const lists = catalogRows()
    .map(({ ingredients }) => ingredients.replace(/\.$/, '').split(', '))
    .filter(
      (names) =>
        names.length >= 12 && names.length <= 45 && names.every((name) => /^[\w ()/,-]{3,60}$/.test(name)),
    );
  const samples: Sample[] = [];
  for (let seed = 1000; seed < 1000 + RENDERED; seed++) {
    const names = lists[(seed * 37) % lists.length] ?? [];
    samples.push({
      names,
      uri: await page.evaluate((label) => window.tools.renderLabel(label), { names, seed }),
    });
  }
  return samples;
}

async function measure(page: Page, samples: Sample[], tool: 'readAsTheAppDoes' | 'readWithPlainTesseract') {
  const scores: Score[] = [];
  const seconds: number[] = [];
  for (const { names, uri } of samples) {
    const start = performance.now();
    const text = await page.evaluate((call) => window.tools[call.tool](call.uri), { tool, uri });
    seconds.push((performance.now() - start) / 1000);
    scores.push(scoreReading(names, text));
  }
  const total = (count: (score: Score) => number) => scores.reduce((sum, score) => sum + count(score), 0);
  const [right, names] = [total((score) => score.right), total((score) => score.names)];
  return {
    share: right / names,
    right: `${((100 * right) / names).toFixed(1)}% (${right} of ${names})`,
    invented: total((score) => score.invented.length),
    time: `median ${percentile(seconds, 0.5).toFixed(1)} s, longest ${percentile(seconds, 1).toFixed(1)} s`,
  };
}

async function report(page: Page, kind: string, samples: Sample[]): Promise<void> {
  const app = await measure(page, samples, 'readAsTheAppDoes');
  const plain = await measure(page, samples, 'readWithPlainTesseract');
  const set = `${samples.length} ${kind}`;
  printFigures([
    {
      what: `Names right and in order after repair, ${set}`,
      measured: app.right,
      baseline: `plain Tesseract, same repairs, ${plain.right}`,
      target: { text: '90%', met: app.share >= 0.9 },
    },
    {
      what: `Actives invented, ${set}`,
      measured: String(app.invented),
      baseline: String(plain.invented),
      target: { text: 'none', met: app.invented === 0 },
    },
    { what: `Time for a photo, ${set}`, measured: app.time, baseline: plain.time },
  ]);
}

if (hasRealData) {
  await withReaderPage(async (page) => {
    await report(page, 'real photos', realPhotos());
    await report(page, 'rendered labels', await renderedPhotos(page));
  });
}
