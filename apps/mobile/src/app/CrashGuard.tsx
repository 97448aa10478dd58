import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { crashes } from '../platform/crashes';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { EmptyState } from '../ui/states';

/** Keeps a crash inside its children, reports it, and offers another try. */
export function CrashGuard({ children }: { children: ReactNode }) {
  return (
    <ErrorBoundary FallbackComponent={Crashed} onError={crashes.report}>
      {children}
    </ErrorBoundary>
  );
}

function Crashed({ resetErrorBoundary }: FallbackProps) {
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
