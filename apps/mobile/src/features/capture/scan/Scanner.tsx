import type { BarcodeReading } from '@skingrade/core';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useCallback, useState } from 'react';
import { camera } from '../../../platform/camera';
import { Button } from '../../../ui/Button';
import { Stack } from '../../../ui/layout';
import { EmptyState, Loading } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { OpenSettings } from '../OpenSettings';
import { OtherWays } from '../OtherWays';
import { DigitsSheet } from './DigitsSheet';
import { useCameraAccess } from './useCameraAccess';
import { Viewfinder } from './Viewfinder';

/** Gets a barcode from the camera or the keypad. */
export function Scanner({ onRead }: { onRead: (reading: BarcodeReading) => void }) {
  const { permission, ask } = useCameraAccess();
  const [typing, setTyping] = useState(false);
  const [failed, setFailed] = useState(false);
  const fail = useCallback(() => setFailed(true), []);

  const digits = (
    <>
      <Button kind="secondary" icon={Keyboard} label="Type the digits" onPress={() => setTyping(true)} />
      {typing && <DigitsSheet onRead={onRead} onClose={() => setTyping(false)} />}
    </>
  );

  if (permission?.granted === false) {
    return (
      <EmptyState
        icon={CameraOff}
        title="Camera access is off"
        text={`SkinGrade needs the camera only to read barcodes and labels. ${camera.howToAllow} Or go on without it.`}
      >
        <OtherWays best="paste" />
        {digits}
        {permission.canAskAgain ? (
          <Button kind="quiet" label="Ask for the camera again" onPress={ask} />
        ) : (
          <OpenSettings />
        )}
      </EmptyState>
    );
  }
  if (failed) {
    return (
      <EmptyState
        icon={CameraOff}
        title="The scanner did not start"
        text="Another app may be using the camera. You can go on without it."
      >
        <OtherWays best="paste" />
        {digits}
        <Button kind="quiet" label="Try again" onPress={() => setFailed(false)} />
      </EmptyState>
    );
  }
  return (
    <>
      {permission ? (
        <Viewfinder onRead={onRead} onFailure={fail} />
      ) : (
        <Loading label="Waiting for the camera" />
      )}
      <Stack gap="sm">
        <Text variant="small" color="muted" centered>
          Hold the barcode in the frame. It is read by itself.
        </Text>
        {digits}
        <OtherWays />
      </Stack>
    </>
  );
}
