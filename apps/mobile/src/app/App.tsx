import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '../data/query-client';
import { COLUMN_WIDTH, useColors } from '../ui/theme';
import { Toast } from '../ui/toast';
import { CrashGuard } from './CrashGuard';
import { Startup } from './Startup';
import { Welcomed } from './Welcomed';

export function App() {
  const colors = useColors();
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={{ backgroundColor: colors.sunken }}>
      <QueryClientProvider client={queryClient}>
        <View role="main" style={[styles.column, { backgroundColor: colors.ground }]}>
          <CrashGuard>
            <Startup>
              <Welcomed />
            </Startup>
          </CrashGuard>
          <Toast />
        </View>
        <StatusBar style="auto" />
      </QueryClientProvider>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
});
