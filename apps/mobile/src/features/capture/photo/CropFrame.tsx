import { useRef } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { Crop } from '../../../platform/photos';
import { palettes, radius, TARGET, useColors } from '../../../ui/theme';
import { moveEdge } from './crop';
import type { Size } from './FittedPhoto';

const CORNERS = [
  ['left', 'top'],
  ['right', 'top'],
  ['left', 'bottom'],
  ['right', 'bottom'],
] as const;

interface Props {
  crop: Crop;
  size: Size;
  onChange: (crop: Crop) => void;
}

/** The part to keep, with a handle on each corner. The crop's buttons do the same without dragging. */
export function CropFrame({ crop, size: { width, height }, onChange }: Props) {
  const colors = useColors();
  const grip = useRef({ crop, pageX: 0, pageY: 0 });
  const box = {
    left: crop.left * width,
    top: crop.top * height,
    width: (crop.right - crop.left) * width,
    height: (crop.bottom - crop.top) * height,
  };
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <View style={styles.clip}>
        <View style={[styles.box, box]} />
      </View>
      {CORNERS.map(([side, end]) => (
        <View
          key={side + end}
          testID={`crop-${end}-${side}`}
          style={[
            styles.handle,
            noBrowserPanning,
            { left: crop[side] * width - TARGET / 2, top: crop[end] * height - TARGET / 2 },
          ]}
          onStartShouldSetResponder={() => true}
          onResponderTerminationRequest={() => false}
          onResponderGrant={({ nativeEvent: { pageX, pageY } }) => {
            grip.current = { crop, pageX, pageY };
          }}
          onResponderMove={({ nativeEvent: { pageX, pageY } }) => {
            const from = grip.current;
            const across = moveEdge(from.crop, side, (pageX - from.pageX) / width);
            onChange(moveEdge(across, end, (pageY - from.pageY) / height));
          }}
        >
          <View style={[styles.knob, { backgroundColor: colors.accent }]} />
        </View>
      ))}
    </View>
  );
}

const noBrowserPanning: ViewStyle & { touchAction: 'none' } = { touchAction: 'none', userSelect: 'none' };

const styles = StyleSheet.create({
  clip: { flex: 1, overflow: 'hidden' },
  box: {
    position: 'absolute',
    borderWidth: 2,
    borderColor: palettes.dark.ink,
    boxShadow: `0 0 0 999px ${palettes.dark.scrim}`,
  },
  handle: {
    position: 'absolute',
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: { width: 22, height: 22, borderWidth: 3, borderRadius: radius.round, borderColor: palettes.dark.ink },
});
