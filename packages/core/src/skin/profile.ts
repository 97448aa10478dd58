import * as v from 'valibot';

export const skinTypeSchema = v.picklist(['dry', 'oily', 'combination', 'normal', 'sensitive']);
export type SkinType = v.InferOutput<typeof skinTypeSchema>;

export const SKIN_TYPE_LABELS: Record<SkinType, string> = {
  dry: 'Dry',
  oily: 'Oily',
  combination: 'Combination',
  normal: 'Normal',
  sensitive: 'Sensitive',
};

export const goalSchema = v.picklist(['lines', 'tone', 'breakouts', 'texture', 'hydration', 'calm']);
export type Goal = v.InferOutput<typeof goalSchema>;

export const GOAL_LABELS: Record<Goal, string> = {
  lines: 'Fine lines',
  tone: 'Even tone',
  breakouts: 'Fewer breakouts',
  texture: 'Smoother texture',
  hydration: 'Hydration',
  calm: 'Calmer skin',
};
