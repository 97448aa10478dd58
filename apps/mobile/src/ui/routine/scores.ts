import type { SkinScores } from '@skingrade/core';
import type { Tone } from '../theme';

export type ScoreName = Exclude<keyof SkinScores, 'date'>;

export const SCORE_NAMES: ScoreName[] = ['irritation', 'breakouts', 'dryness'];

export const SCORES: Record<ScoreName, { label: string; hint: string; tone: Tone }> = {
  irritation: { label: 'Irritation', hint: 'Redness, stinging or burning', tone: 'accent' },
  breakouts: { label: 'Breakouts', hint: 'New spots or bumps', tone: 'poor' },
  dryness: { label: 'Dryness', hint: 'Tightness or flaking', tone: 'fair' },
};

/** By score, from 0. */
export const SCORE_WORDS = ['None', 'Slight', 'Mild', 'Moderate', 'Strong', 'Severe'];
export const TOP_SCORE = 5;
