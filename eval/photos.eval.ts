import type { Page } from '@playwright/test';
import { hasRealData } from '@skingrade/core/testing';
import { percentile, printFigures } from '../scripts/figures';
import { withReaderPage } from './photos/page';
import { realPhotos, renderedPhotos, type Sample } from './photos/samples';
import { KINDS, type Kind } from './photos/scenes';
import { scoreReading, type Score } from './photos/score';

const OF_EACH_KIND = 6;
/** The reader was developed on labels with seeds under 1,000, and never on these. */
const FIRST_SEED = 5000;

type Reading = Score & { seconds: number };
type Readings = Record<'app' | 'plain', Reading>;

async function readBothWays(page: Page, samples: Sample[]): Promise<Readings[]> {
  async function read(tool: 'readAsTheAppDoes' | 'readWithPlainTesseract', { names, uri }: Sample) {
    const start = performance.now();
    const text = await page.evaluate((call) => window.tools[call.tool](call.uri), { tool, uri });
    return { seconds: (performance.now() - start) / 1000, ...scoreReading(names, text) };
  }
  const readings: Readings[] = [];
  for (const sample of samples) {
    readings.push({
      app: await read('readAsTheAppDoes', sample),
      plain: await read('readWithPlainTesseract', sample),
    });
  }
  return readings;
}

function summary(readings: Reading[]) {
  const total = (count: (reading: Reading) => number) => readings.reduce((sum, one) => sum + count(one), 0);
  const [right, names] = [total((one) => one.right), total((one) => one.names)];
  const seconds = readings.map((one) => one.seconds);
  return {
    share: right / names,
    right: `${((100 * right) / names).toFixed(1)}% (${right} of ${names})`,
    invented: readings.flatMap((one) => one.invented),
    time: `median ${percentile(seconds, 0.5).toFixed(1)} s, longest ${percentile(seconds, 1).toFixed(1)} s`,
  };
}

function report(kind: string, readings: Readings[]): void {
  const [app, plain] = [summary(readings.map((one) => one.app)), summary(readings.map((one) => one.plain))];
  const set = `${readings.length} ${kind}`;
  printFigures([
    {
      what: `Names right and in order after repair, ${set}`,
      measured: app.right,
      baseline: `plain Tesseract, same repairs, ${plain.right}`,
      target: { text: '90%', met: app.share >= 0.9 },
    },
    {
      what: `Actives invented, ${set}`,
      measured: app.invented.join(', ') || 'none',
      baseline: plain.invented.join(', ') || 'none',
      target: { text: 'none', met: app.invented.length === 0 },
    },
    { what: `Time for a photo, ${set}`, measured: app.time, baseline: plain.time },
  ]);
}

if (hasRealData) {
  await withReaderPage(async (page) => {
    report('real photos', await readBothWays(page, realPhotos()));
    const rendered: Readings[] = [];
    for (const kind of Object.keys(KINDS) as Kind[]) {
      const seeds = Array.from({ length: OF_EACH_KIND }, (_, index) => FIRST_SEED + rendered.length + index);
      const readings = await readBothWays(page, await renderedPhotos(page, kind, seeds));
      report(`${kind} labels`, readings);
      rendered.push(...readings);
    }
    report('rendered labels in all', rendered);
  });
}
