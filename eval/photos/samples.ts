import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { catalogRows, realDataPath } from '@skingrade/core/testing';
import type { Kind } from './scenes';

export interface Sample {
  names: string[];
  uri: string;
}

export function realPhotos(): Sample[] {
  const lines = readFileSync(realDataPath('label-photos', 'transcripts.jsonl'), 'utf8').trim().split('\n');
  return lines.map((line) => {
    const { image, ingredients } = JSON.parse(line) as { image: string; ingredients: string[] };
    const photo = readFileSync(realDataPath('label-photos', image), 'base64');
    return { names: ingredients, uri: `data:image/jpeg;base64,${photo}` };
  });
}

/** A label of this kind for each seed, each with another real product's list. */
export async function renderedPhotos(page: Page, kind: Kind, seeds: number[]): Promise<Sample[]> {
  const lists = catalogRows()
    .map(({ ingredients }) => ingredients.replace(/\.$/, '').split(', '))
    .filter(
      (names) =>
        names.length >= 12 && names.length <= 45 && names.every((name) => /^[\w ()/,-]{3,60}$/.test(name)),
    );
  const samples: Sample[] = [];
  for (const seed of seeds) {
    const names = lists[(seed * 37) % lists.length] ?? [];
    const uri = await page.evaluate((label) => window.tools.renderLabel(label), { names, kind, seed });
    samples.push({ names, uri });
  }
  return samples;
}
