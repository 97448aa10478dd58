import { useMutation } from '@tanstack/react-query';
import Settings from 'lucide-react-native/icons/settings';
import { camera } from '../../platform/camera';
import { Button } from '../../ui/Button';

/** The way to the system's settings, where the app can open them. */
export function OpenSettings() {
  const { mutate } = useMutation({ mutationFn: async () => camera.openSettings?.() });
  return (
    camera.openSettings && <Button kind="secondary" icon={Settings} label="Open Settings" onPress={mutate} />
  );
}
