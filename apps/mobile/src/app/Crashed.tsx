import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { EmptyState } from '../ui/states';

export function Crashed({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen>
      <EmptyState
        icon={CircleAlert}
        title="Something went wrong"
        text="This screen could not be shown. What you saved is still on this device."
      >
        <Button label="Try again" onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}
