import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { View } from 'react-native';
import type { Photo } from '../../../platform/ocr.types';
import { Stack } from '../../../ui/layout';
import { Screen } from '../../../ui/Screen';
import { Heading, Text } from '../../../ui/Text';
import { useColors } from '../../../ui/theme';
import { OtherWays } from '../OtherWays';
import { PhotoSources } from './PhotoSources';

export function ChooseStep({ onPick }: { onPick: (photo: Photo) => void }) {
  return (
    <Screen>
      <FramedLabel />
      <Stack align="center">
        <Heading centered>Fill the picture with the list</Heading>
        <Text color="muted" centered>
          Use even light and avoid glare. If the list runs round a bottle, start with its left side and add
          the rest after. The photo never leaves this device.
        </Text>
      </Stack>
      <Stack gap="sm">
        <PhotoSources onPick={onPick} />
        <OtherWays withoutPhoto />
      </Stack>
    </Screen>
  );
}

function FramedLabel() {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={190}
        viewBox="0 0 320 190"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Circle cx={160} cy={98} r={90} fill={colors.accentSoft} />
        <Rect
          transform="translate(140 14)"
          width={40}
          height={26}
          rx={4}
          fill={colors.sunken}
          stroke={colors.ink}
          strokeWidth={2}
        />
        <Rect
          transform="translate(114 40)"
          width={92}
          height={138}
          rx={16}
          fill={colors.surface}
          stroke={colors.ink}
          strokeWidth={2}
        />
        <Path d="M128 86h30" stroke={colors.ink} strokeWidth={4} />
        <Path
          d="M166 86h26M128 98h18m8 0h38M128 110h40m8 0h16M128 122h24m8 0h32M128 134h36"
          stroke={colors.outline}
          strokeWidth={3}
        />
        <Path
          d="M98 84V68h16M222 84V68h-16M98 136v16h16M222 136v16h-16"
          stroke={colors.accent}
          strokeWidth={4}
        />
      </Svg>
    </View>
  );
}
