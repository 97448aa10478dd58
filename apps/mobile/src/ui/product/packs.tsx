/* eslint-disable @typescript-eslint/no-deprecated -- x and y are deprecated as transforms, not as a shape's own place. */
import type { Category, Traits } from '@skingrade/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { radius, useColors, type Tone } from '../theme';

interface Paint {
  cap: string;
  label: string;
}

const tube = ({ cap }: Paint, width: number) => (
  <>
    <Path d={`M${-width} -42h${2 * width}l${6 - width} 35h-12z`} />
    <Path d={`M${0.5 - width} -38h${2 * width - 1}`} />
    <Rect x={-7} y={-7} width={14} height={7} rx={1.5} fill={cap} />
  </>
);

const jar = ({ cap, label }: Paint, width: number, height: number) => (
  <>
    <Rect x={-width} y={-height} width={2 * width} height={height} rx={4} />
    <Rect x={-width} y={-height - 8} width={2 * width} height={8} rx={2} fill={cap} />
    <Rect x={6 - width} y={5 - height} width={2 * width - 12} height={height - 10} rx={1} fill={label} />
  </>
);

/** Each stands on the origin, at most 44 high and 36 wide. */
const PACKS: Record<Category, (paint: Paint) => ReactNode> = {
  cleanser: ({ cap, label }) => (
    <>
      <Path d="M0 -35v-7m-4 0h13v3" fill="none" />
      <Rect x={-4} y={-37} width={8} height={6} rx={1} fill={cap} />
      <Rect x={-11} y={-31} width={22} height={31} rx={5} />
      <Rect x={-6} y={-21} width={12} height={14} rx={1} fill={label} />
    </>
  ),
  toner: ({ cap, label }) => (
    <>
      <Rect x={-5} y={-44} width={10} height={9} rx={1.5} fill={cap} />
      <Path d="M-9 -29q0-6 6-6h6q6 0 6 6v26q0 3-3 3h-12q-3 0-3-3z" />
      <Rect x={-9} y={-22} width={18} height={14} fill={label} />
    </>
  ),
  serum: ({ cap, label }) => (
    <>
      <Path d="M-3 -32v-7a3 3 0 0 1 6 0v7z" fill={cap} />
      <Rect x={-5} y={-32} width={10} height={7} rx={1} />
      <Path d="M-4 -25h8c0 2 7 2 7 7v15q0 3-3 3h-16q-3 0-3-3v-15c0-5 7-5 7-7z" />
      <Rect x={-11} y={-16} width={22} height={10} fill={label} />
    </>
  ),
  moisturiser: (paint) => jar(paint, 16, 19),
  eye: (paint) => jar(paint, 11, 13),
  sunscreen: (paint) => (
    <>
      {tube(paint, 12)}
      <Circle cy={-25} r={4.5} fill={paint.label} />
    </>
  ),
  mask: ({ cap, label }) => (
    <>
      <Rect x={-15} y={-38} width={30} height={38} rx={2} />
      <Rect x={-15} y={-38} width={30} height={5} rx={2} fill={cap} />
      <Path d="M-8 -19a8 8 0 0 1 16 0c0 7-4 12-8 12s-8-5-8-12z" fill={label} />
      <Path d="M-4.5 -18h2m5 0h2" />
    </>
  ),
  peel: ({ cap, label }) => (
    <>
      <Rect x={-5} y={-38} width={10} height={8} rx={1.5} fill={cap} />
      <Path d="M-4 -30h8v6l10 20q1 4-3 4h-22q-4 0-3-4l10-20z" />
      <Path d="M-9 -14h18l5 10q1 4-3 4h-22q-4 0-3-4z" fill={label} />
    </>
  ),
  other: (paint) => tube(paint, 9),
};

interface PackProps {
  category: Category;
  tone: Tone;
  transform?: string;
  strokeWidth?: number;
}

/** A product's pack, to draw inside an `Svg`. */
export function Pack({ category, tone, transform, strokeWidth = 1.3 }: PackProps) {
  const colors = useColors();
  return (
    <G
      transform={transform}
      fill={colors.surface}
      stroke={colors.ink}
      strokeWidth={strokeWidth}
      strokeLinejoin="round"
      strokeLinecap="round"
    >
      {PACKS[category]({ cap: colors[tone], label: colors[`${tone}Soft`] })}
    </G>
  );
}

type Look = Pick<Traits, 'category' | 'classes'>;

/** A retinoid and an acid take the colours of their nights. */
function packTone({ category, classes }: Look): Tone {
  const has = (...names: string[]) => names.some((name) => classes.includes(name));
  if (has('retinoid')) return 'accent';
  if (has('aha', 'bha', 'pha', 'exfoliant', 'benzoylPeroxide')) return 'poor';
  if (category === 'sunscreen' || has('vitaminC')) return 'caution';
  return category === 'moisturiser' ? 'good' : 'muted';
}

export function ProductArt({ traits, size = 48 }: { traits: Look; size?: number }) {
  const tone = packTone(traits);
  const backgroundColor = useColors()[`${tone}Soft`];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }]}>
      <Svg width={size} height={size} viewBox="-29 -51 58 58">
        <Pack category={traits.category} tone={tone} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: radius.md } });
