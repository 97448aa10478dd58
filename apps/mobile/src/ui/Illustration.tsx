/* eslint-disable @typescript-eslint/no-deprecated -- x and y are deprecated as transforms, not as a shape's own place. */
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';
import { fonts, useColors, type Colors } from './theme';

function Dropper({
  colors,
  x,
  level,
  scale = 1,
}: {
  colors: Colors;
  x: number;
  level: number;
  scale?: number;
}) {
  return (
    <G
      transform={`translate(${x} 200) scale(${scale})`}
      stroke={colors.ink}
      strokeWidth={2 / scale}
      strokeLinejoin="round"
    >
      <Path d="M-11-128v-26a11 11 0 0 1 22 0v26z" fill={colors.accent} />
      <Rect x={-18} y={-128} width={36} height={24} rx={3} fill={colors.sunken} />
      <Path
        d="M-14-104h28c0 8 26 8 26 26v68q0 10-10 10h-60q-10 0-10-10v-68c0-18 26-18 26-26z"
        fill={colors.surface}
      />
      <Path d={`M-34 ${-level}h68V-12q0 6-6 6h-56q-6 0-6-6z`} fill={colors.cautionSoft} stroke="none" />
      <Path d="M-3-104v80l3 8 3-8v-80" fill="none" strokeWidth={1.2 / scale} />
    </G>
  );
}

function Seal({ colors, x, y, r }: { colors: Colors; x: number; y: number; r: number }) {
  return (
    <>
      <Circle cx={x} cy={y} r={r} fill={colors.goodSoft} stroke={colors.good} strokeWidth={2} />
      <SvgText
        x={x}
        y={y + r * 0.38}
        textAnchor="middle"
        fontFamily={fonts.serif}
        fontSize={r * 1.2}
        fill={colors.good}
      >
        A
      </SvgText>
    </>
  );
}

const scenes = {
  dose: (colors: Colors) => (
    <>
      <Dropper colors={colors} x={130} level={62} />
      <Seal colors={colors} x={212} y={86} r={34} />
      <Line
        x1={192}
        x2={278}
        y1={160}
        y2={160}
        stroke={colors.outline}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Rect
        x={224}
        y={149}
        width={38}
        height={22}
        rx={5}
        fill={colors.goodSoft}
        stroke={colors.good}
        strokeWidth={1.5}
      />
      <Circle cx={244} cy={160} r={6} fill={colors.ink} />
    </>
  ),
  dupe: (colors: Colors) => (
    <>
      <Dropper colors={colors} x={98} level={50} scale={0.78} />
      <Dropper colors={colors} x={220} level={70} />
      <Path d="M145 150h20M145 160h20" stroke={colors.ink} strokeWidth={2.5} strokeLinecap="round" />
      <Seal colors={colors} x={68} y={124} r={19} />
      <Seal colors={colors} x={258} y={108} r={19} />
    </>
  ),
  routine: (colors: Colors) => (
    <>
      <Rect
        x={56}
        y={84}
        width={208}
        height={116}
        rx={14}
        fill={colors.surface}
        stroke={colors.ink}
        strokeWidth={2}
      />
      <Path d="M180 56a22 22 0 1 1-24-30a19 19 0 0 0 24 30z" fill={colors.accent} />
      {Array.from({ length: 14 }, (_, night) => (
        <Rect
          key={night}
          x={70 + (night % 7) * 26.5}
          y={night < 7 ? 100 : 146}
          width={21}
          height={38}
          rx={7}
          fill={[colors.outline, colors.accent, colors.sunken, colors.sunken][night % 4]}
        />
      ))}
    </>
  ),
};

export type Scene = keyof typeof scenes;

export function Illustration({ scene, height = 220 }: { scene: Scene; height?: number }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width="100%" height={height} viewBox="0 0 320 204">
        <Path d="M30 200v-66a130 130 0 0 1 260 0v66z" fill={colors.accentSoft} />
        {scenes[scene](colors)}
        <Line x1={10} x2={310} y1={200} y2={200} stroke={colors.ink} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}
