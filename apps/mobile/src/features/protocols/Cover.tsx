/* eslint-disable @typescript-eslint/no-deprecated -- x and y are deprecated as transforms, not as a shape's own place. */
import type { Category, Protocol } from '@skingrade/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { Pack } from '../../ui/product/packs';
import { useColors, type Tone } from '../../ui/theme';

const range = (count: number) => Array.from({ length: count }, (_, index) => index);

const glint = (x: number, y: number, size: number) => (
  <Path transform={`translate(${x} ${y}) scale(${size})`} d="M0-1Q0 0 1 0Q0 0 0 1Q0 0-1 0Q0 0 0-1z" />
);

interface Scene {
  tone: Tone;
  packs: Category[];
  /** Drawn faintly behind the packs, around a ledge that runs through the origin. */
  backdrop: ReactNode;
  /** Drawn over the backdrop in the full tone. */
  accents?: ReactNode;
}

const GLASS: Scene = {
  tone: 'accent',
  packs: ['toner', 'serum', 'moisturiser'],
  backdrop: [78, 60, 42].map((r) => <Circle key={r} cy={-34} r={r} />),
  accents: (
    <>
      {glint(44, -62, 9)}
      {glint(60, -45, 4)}
      {glint(-58, -66, 5)}
    </>
  ),
};

const SCENES: Partial<Record<string, Scene>> = {
  'skin-cycling': {
    tone: 'poor',
    packs: ['toner', 'serum'],
    backdrop: (
      <Path
        fillRule="evenodd"
        d="M-56-28a56 56 0 1 0 112 0a56 56 0 1 0-112 0M-40-28a40 40 0 1 0 80 0a40 40 0 1 0-80 0"
      />
    ),
    accents: [-72, -24, 24, 72].map((angle, night) => (
      <Circle key={angle} cy={-48} r={night < 2 ? 5 : 2.5} transform={`translate(0 -28) rotate(${angle})`} />
    )),
  },
  'first-retinoid': {
    tone: 'accent',
    packs: ['serum'],
    backdrop: <Path d="M6-84a44 44 0 1 0 42 62a40 40 0 0 1-42-62z" />,
    accents: (
      <>
        {glint(34, -62, 6)}
        {glint(50, -46, 3)}
      </>
    ),
  },
  'barrier-reset': {
    tone: 'good',
    packs: ['moisturiser'],
    backdrop: range(4).flatMap((row) =>
      range(4 - row).map((brick) => (
        <Rect
          key={`${row} ${brick}`}
          x={-67 + row * 17 + brick * 34}
          y={-19 - row * 19}
          width={31}
          height={16}
          rx={5}
        />
      )),
    ),
  },
  'even-tone': {
    tone: 'caution',
    packs: ['serum', 'sunscreen'],
    backdrop: range(24).map((dot) => (
      <Circle
        key={dot}
        cx={-55 + (dot % 6) * 22}
        cy={-76 + Math.floor(dot / 6) * 21}
        r={10 - (dot % 6) * 1.5}
      />
    )),
  },
  'oily-congested': {
    tone: 'fair',
    packs: ['cleanser', 'toner'],
    backdrop: [
      [-40, -42, 26],
      [30, -54, 30],
      [-8, -76, 10],
      [56, -16, 11],
    ].map(([x, y, r]) => <Circle key={x} cx={x} cy={y} r={r} />),
  },
  'sensitive-minimal': {
    tone: 'muted',
    packs: ['cleanser', 'moisturiser', 'sunscreen'],
    backdrop: [-38, 0, 38].map((angle) => (
      <Path key={angle} transform={`rotate(${angle})`} d="M0 0C-30-30-20-66 0-86C20-66 30-30 0 0z" />
    )),
  },
  'morning-vitamin-c': {
    tone: 'caution',
    packs: ['serum'],
    backdrop: <Path d="M-58 0a58 58 0 0 1 116 0z" />,
    accents: range(7).map((ray) => (
      <Rect key={ray} x={-1} y={-80} width={2} height={13} rx={1} transform={`rotate(${(ray - 3) * 19})`} />
    )),
  },
};

const PACK_PITCH = 39;

/** A still life of the protocol's products. It is as wide as its place, and keeps its middle. */
export function Cover({ protocol, height }: { protocol: Protocol; height: number }) {
  const colors = useColors();
  const { tone, packs, backdrop, accents } = SCENES[protocol.id] ?? GLASS;
  return (
    <View aria-hidden style={{ height, backgroundColor: colors[`${tone}Soft`] }}>
      <Svg width="100%" height={height} viewBox="-250 -98 500 114" preserveAspectRatio="xMidYMid slice">
        <G fill={colors[tone]} fillOpacity={0.14}>
          {backdrop}
        </G>
        <G fill={colors[tone]}>{accents}</G>
        <Rect x={-250} width={500} height={16} fill={colors[`${tone}Soft`]} />
        <Rect x={-250} width={500} height={16} fill={colors[tone]} fillOpacity={0.22} />
        {packs.map((category, index) => (
          <Pack
            key={category}
            category={category}
            tone={tone}
            strokeWidth={0.8}
            transform={`translate(${(index - (packs.length - 1) / 2) * PACK_PITCH} 3) scale(${category === 'serum' ? 1.4 : 1.15})`}
          />
        ))}
      </Svg>
    </View>
  );
}
