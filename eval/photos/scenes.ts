export interface Dice {
  between: (low: number, high: number) => number;
  pick: <Item>(items: readonly Item[]) => Item;
}

export function diceOf(seed: number): Dice {
  let draws = seed * 1000;
  const between = (low: number, high: number) =>
    low + (high - low) * (Math.abs(Math.sin(++draws) * 43758.5453) % 1);
  return {
    between,
    pick: <Item>(items: readonly Item[]) => items[Math.floor(between(0, items.length))] as Item,
  };
}

/** How a label is printed and photographed. */
export interface Scene {
  colours: readonly [ground: string, ink: string];
  /** Half the angle of the bottle that the label covers, in radians. */
  arc: number;
  /** How far the rows bow, as a share of the label's width. */
  bow: number;
  /** How much nearer one side of the pack is than the other. */
  slant: number;
  angle: number;
  /** The photo's pixels for one of the label's, whose type is 40 high. */
  scale: number;
  /** The photo's side against the label's diagonal. */
  frame: number;
  /** The share of the print's contrast that a highlight takes away at its brightest. */
  glare: number;
}

/** A careless photo has a little of every fault. */
export const ordinaryScene = ({ between, pick }: Dice): Scene => ({
  colours: pick([
    ['#f4f1ea', '#222'],
    ['#fff', '#555'],
    ['#e9b8b0', '#3a1d18'],
    ['#f2dc7a', '#5a4a20'],
  ] as const),
  arc: pick([0.01, 0.6]),
  bow: between(-0.05, 0.05),
  slant: between(-0.05, 0.05),
  angle: between(-0.1, 0.1),
  scale: between(0.55, 1),
  frame: 1,
  glare: between(0, 0.2),
});

/** Each kind of hard photo has much of one fault. */
export const KINDS = {
  curved: ({ between, pick }) => ({ arc: between(1.1, 1.3), bow: pick([-1, 1]) * between(0.06, 0.14) }),
  glossy: ({ between }) => ({ arc: between(0.5, 0.9), glare: between(0.65, 0.88) }),
  'low contrast': ({ pick }) => ({
    colours: pick([
      ['#eee', '#b4b4b4'],
      ['#f3ead6', '#cdb27a'],
      ['#e8b9c0', '#fff'],
      ['#9fc7bd', '#e4f1ed'],
      ['#d98b6a', '#5aa0a0'],
      ['#2b2b2b', '#565656'],
    ] as const),
  }),
  'light on dark': ({ between, pick }) => ({
    colours: pick([
      ['#111', '#e8e8e8'],
      ['#16324f', '#eee'],
      ['#2f6b4a', '#fff'],
      ['#4a2410', '#d9b45c'],
    ] as const),
    glare: between(0.1, 0.45),
  }),
  rotated: ({ between }) => ({ angle: between(0.4, 2 * Math.PI - 0.4) }),
  slanted: ({ between, pick }) => ({ slant: pick([-1, 1]) * between(0.2, 0.35) }),
  'small print': ({ between }) => ({ scale: between(0.3, 0.4), frame: between(1.8, 3.5) }),
} satisfies Record<string, (dice: Dice) => Partial<Scene>>;
export type Kind = keyof typeof KINDS;
