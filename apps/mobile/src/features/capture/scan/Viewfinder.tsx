import { readBarcode, type BarcodeReading } from '@skingrade/core';
import { CameraView, type BarcodeSettings } from 'expo-camera';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { camera } from '../../../platform/camera';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { palettes, radius, space, useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

const PRODUCT_CODES: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

interface Props {
  /** Called once, for the first product barcode in view. */
  onRead: (reading: BarcodeReading) => void;
  onFailure: () => void;
}

export function Viewfinder({ onRead, onFailure }: Props) {
  const colors = useColors();
  const [torch, setTorch] = useState(false);
  const [ready, setReady] = useState(false);
  const [running, setRunning] = useState(false);
  const [hasTorch, setHasTorch] = useState(false);
  const hasRead = useRef(false);
  useEffect(() => {
    camera.prepareScanner().then(() => setReady(true), onFailure);
  }, [onFailure]);
  // On the web the stream reaches its element in the render after `onCameraReady`, so this waits a frame.
  useEffect(() => {
    const frame = requestAnimationFrame(() => setHasTorch(running && camera.hasTorch()));
    return () => cancelAnimationFrame(frame);
  }, [running]);

  return (
    <View style={styles.window}>
      {ready && (
        <CameraView
          testID="camera"
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={torch}
          barcodeScannerSettings={PRODUCT_CODES}
          onCameraReady={() => setRunning(true)}
          onMountError={onFailure}
          onBarcodeScanned={({ data, type }) => {
            const reading = readBarcode(data, type);
            if (hasRead.current || (!reading.ok && reading.code === 'notAProductCode')) return;
            hasRead.current = true;
            onRead(reading);
          }}
        />
      )}
      <View style={styles.aim}>
        <View style={styles.target} />
      </View>
      {hasTorch && (
        <Touchable
          role="switch"
          aria-checked={torch}
          onPress={() => setTorch(!torch)}
          style={[styles.torch, { backgroundColor: torch ? colors.accent : colors.surface }]}
        >
          <Icon glyph={torch ? Flashlight : FlashlightOff} color={torch ? 'onAccent' : 'ink'} />
          <Text variant="label" color={torch ? 'onAccent' : 'ink'}>
            Torch
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: {
    flexGrow: 1,
    minHeight: 290,
    alignItems: 'center',
    borderRadius: radius.lg,
    overflow: 'hidden',
    backgroundColor: palettes.dark.surface,
  },
  aim: {
    flexGrow: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  target: {
    width: '78%',
    height: 140,
    borderWidth: 3,
    borderRadius: radius.lg,
    borderColor: palettes.dark.ink,
    boxShadow: `0 0 0 999px ${palettes.light.scrim}`,
  },
  torch: {
    position: 'absolute',
    bottom: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    margin: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
  },
});
