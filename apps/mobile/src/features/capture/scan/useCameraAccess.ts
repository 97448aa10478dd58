import { useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Asks for the camera once, and looks again, without asking, when the user comes back from Settings. */
export function useCameraAccess() {
  const [permission, ask, check] = useCameraPermissions({ request: true });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void check();
    });
    return () => subscription.remove();
  }, [check]);
  return { permission, ask: () => void ask() };
}
