const [LEAST, MOST] = [0.0001, 100];

/** A percentage's place on a log scale, as a share of the bar's width. */
const placeOf = (percent: number) =>
  (100 * Math.log(Math.max(percent, LEAST) / LEAST)) / Math.log(MOST / LEAST);

interface DoseBarProps {
  band: [number, number];
  estimate?: number | null;
  width: number | string;
}

/** The effective range as a band, with the 1% line and a dose. The figures always stand beside it in words. */
export function DoseBar({ band, estimate, width }: DoseBarProps) {
  const [from, to] = [placeOf(band[0]), placeOf(band[1])];
  return (
    <svg width={width} height={14} aria-hidden style={{ flex: 'none', overflow: 'visible' }}>
      <rect y={5} width="100%" height={4} rx={2} fill="var(--line)" />
      <rect x={`${placeOf(1)}%`} width={1} height={14} fill="var(--field-line)" />
      <rect
        x={`${from}%`}
        y={3}
        width={`${Math.max(to - from, 2)}%`}
        height={8}
        rx={4}
        fill="var(--accent)"
      />
      {typeof estimate === 'number' && (
        <circle
          cx={`${placeOf(estimate)}%`}
          cy={7}
          r={5}
          fill="var(--mantine-color-body)"
          stroke="currentColor"
          strokeWidth={2}
        />
      )}
    </svg>
  );
}
