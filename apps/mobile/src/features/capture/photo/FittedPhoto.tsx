import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Photo } from '../../../platform/ocr.types';
import { turnedSize } from '../../../platform/photos';

export interface Size {
  width: number;
  height: number;
}

interface Props {
  photo: Photo;
  turns: number;
  /** Drawn over the photo, at the size that it is shown. */
  overlay?: (size: Size) => ReactNode;
}

/** A photo, turned, and as large as fits in its parent. */
export function FittedPhoto({ photo, turns, overlay }: Props) {
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const turned = turnedSize(photo, turns);
  const scale = Math.min(room.width / turned.width, room.height / turned.height);
  const size = { width: turned.width * scale, height: turned.height * scale };
  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <View style={[styles.frame, size]}>
        <Image
          accessibilityLabel="Your photo of the label"
          source={{ uri: photo.uri }}
          style={{
            position: 'absolute',
            width: photo.width * scale,
            height: photo.height * scale,
            transform: [{ rotate: `${turns * 90}deg` }],
          }}
        />
        {overlay?.(size)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  frame: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
});
