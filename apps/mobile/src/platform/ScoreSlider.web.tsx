import { SCORE_WORDS, TOP_SCORE } from '../ui/routine/scores';
import { useColors } from '../ui/theme';
import type { ScoreSliderProps } from './ScoreSlider.types';

const THUMB = `appearance: none; box-sizing: border-box; width: 28px; height: 28px; border-radius: 50%;
  border: 7px solid currentColor; background: var(--thumb);`;

const SHEET = `
.score-slider { appearance: none; width: 100%; height: 40px; margin: 0; border-radius: 20px; cursor: pointer;
  touch-action: pan-y; }
.score-slider::-webkit-slider-thumb { ${THUMB} color: var(--accent); }
.score-slider::-moz-range-thumb { ${THUMB} color: var(--accent); }`;

/** The browser's own slider, since the web version of the phones' one takes no keys. */
export function ScoreSlider({ label, value, onChange }: ScoreSliderProps) {
  const colors = useColors();
  const filled = `${(value / TOP_SCORE) * 100}%`;
  const style = {
    '--accent': colors.accent,
    '--thumb': colors.surface,
    background: `linear-gradient(to right, ${colors.accent} ${filled}, ${colors.outline} ${filled})
      center / calc(100% - 28px) 4px no-repeat`,
  };
  return (
    <>
      <style href="score-slider" precedence="default">
        {SHEET}
      </style>
      <input
        type="range"
        className="score-slider"
        max={TOP_SCORE}
        value={value}
        aria-label={label}
        aria-valuetext={`${value}, ${SCORE_WORDS[value]}`}
        onChange={({ target }) => onChange(target.valueAsNumber)}
        style={style}
      />
    </>
  );
}
