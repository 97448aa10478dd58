import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { camera } from '../../../platform/camera';
import type { Photo } from '../../../platform/ocr.types';
import { pickPhoto, type PhotoSource } from '../../../platform/photos';
import { Button } from '../../../ui/Button';
import { Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { OpenSettings } from '../OpenSettings';

export function PhotoSources({ onPick }: { onPick: (photo: Photo) => void }) {
  const picking = useMutation({ mutationFn: pickPhoto, meta: { showsOwnError: true } });
  const pick = (source: PhotoSource) =>
    picking.mutate(source, { onSuccess: (photo) => typeof photo === 'object' && onPick(photo) });
  return (
    <Stack gap="sm">
      {picking.data === 'refused' && (
        <Notice
          tone="caution"
          icon={CameraOff}
          title="Camera access is off"
          text={`${camera.howToAllow} A photo from your library works without it.`}
        >
          <OpenSettings />
        </Notice>
      )}
      {picking.isError && (
        <Notice tone="bad" text="That photo could not be opened. Try another, such as a JPEG or a PNG." />
      )}
      <Button icon={Camera} label="Take a photo" onPress={() => pick('camera')} />
      <Button
        kind="secondary"
        icon={Images}
        label="Choose from your photos"
        onPress={() => pick('library')}
      />
    </Stack>
  );
}
