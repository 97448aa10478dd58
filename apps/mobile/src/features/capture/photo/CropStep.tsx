import CropIcon from 'lucide-react-native/icons/crop';
import RefreshCcw from 'lucide-react-native/icons/refresh-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import ScanText from 'lucide-react-native/icons/scan-text';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { Photo } from '../../../platform/ocr.types';
import { Button } from '../../../ui/Button';
import { Inline, Stack } from '../../../ui/layout';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { GUTTER, space, useColors } from '../../../ui/theme';
import { OtherWays } from '../OtherWays';
import { isWhole, turnCrop, WHOLE } from './crop';
import { CropButtons } from './CropButtons';
import { CropFrame } from './CropFrame';
import { FittedPhoto } from './FittedPhoto';
import { useReading } from './useReading';

interface Props {
  photo: Photo;
  onRead: (rows: string[], turns: number) => void;
  onRetake: () => void;
}

export function CropStep({ photo, onRead, onRetake }: Props) {
  const colors = useColors();
  const [turns, setTurns] = useState(0);
  const [crop, setCrop] = useState(WHOLE);
  const [byButtons, setByButtons] = useState(false);
  const reading = useReading(photo);

  const read = () =>
    reading.mutate(
      { turns, crop: isWhole(crop) ? undefined : crop },
      { onSuccess: (rows) => rows.length > 0 && onRead(rows, turns) },
    );
  const turn = () => {
    setTurns((turns + 1) % 4);
    setCrop(turnCrop(crop));
  };

  if (reading.isError || reading.data?.length === 0) {
    return (
      <Screen>
        <EmptyState
          icon={ScanText}
          title={reading.isError ? 'The photo could not be read' : 'No ingredients were recognised'}
          text={
            reading.isError
              ? 'The text reader did not start. In a browser it needs a connection the first time.'
              : 'Move closer, so that the list fills the picture, and tilt the pack away from glare. Only Latin letters can be read.'
          }
        >
          <Button label="Retake the photo" onPress={onRetake} />
          <OtherWays withoutPhoto />
          <Button kind="quiet" label="Try this photo again" onPress={reading.reset} />
        </EmptyState>
      </Screen>
    );
  }

  const footer = reading.isPending ? (
    <>
      <Progress share={reading.progress} />
      <Button kind="quiet" label="Stop" onPress={reading.stop} />
    </>
  ) : (
    <Button icon={ScanText} label="Read the list" onPress={read} />
  );
  return (
    <Screen scroll={false} footer={footer}>
      <View style={[styles.table, { backgroundColor: colors.sunken }]}>
        <FittedPhoto
          photo={photo}
          turns={turns}
          overlay={(size) => <CropFrame crop={crop} size={size} onChange={setCrop} />}
        />
      </View>
      {!reading.isPending && (
        <ScrollView style={styles.tools} contentContainerStyle={styles.toolsContent}>
          {byButtons ? (
            <CropButtons crop={crop} onChange={setCrop} />
          ) : (
            <Text variant="small" color="muted" centered>
              The list is found by itself. If there is more than one, drag the corners around yours.
            </Text>
          )}
          <Inline wrap spread>
            <Button kind="quiet" icon={RefreshCcw} label="Retake" onPress={onRetake} />
            <Button kind="quiet" icon={RotateCw} label="Rotate" onPress={turn} />
            <Button
              kind="quiet"
              icon={CropIcon}
              label={byButtons ? 'Done' : 'Crop'}
              onPress={() => setByButtons(!byButtons)}
            />
          </Inline>
        </ScrollView>
      )}
    </Screen>
  );
}

function Progress({ share }: { share: number }) {
  const percent = Math.round(share * 100);
  return (
    <Stack gap="sm">
      <Text variant="label" centered>
        Reading the label on this device…
      </Text>
      <View
        accessible
        role="progressbar"
        aria-label="Reading the label"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <ProgressBar share={Math.max(0.04, share)} />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, minHeight: 140, padding: space.xl },
  tools: { flexGrow: 0, maxHeight: '55%' },
  toolsContent: { paddingHorizontal: GUTTER, paddingTop: space.md, paddingBottom: space.xs, gap: space.xs },
});
