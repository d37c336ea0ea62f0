import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from '@/components/ui';
import { LiveProvider } from '@/contexts/LiveContext';
import { SettingsProvider, useSetting } from '@/contexts/SettingsContext';
import { useLaunchWork } from '@/hooks/useLaunchWork';

import { AppTheme } from './AppTheme';

// Queries read the local database: they need no network, and only a mutation makes them stale.
function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
}

function LaunchedApp({ children }: { children: ReactNode }) {
  useLaunchWork();
  return (
    <AppTheme preference={useSetting('theme')}>
      {children}
      <ToastHost />
    </AppTheme>
  );
}

export function AppProviders({ children }: { children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  return (
    <GestureHandlerRootView style={styles.root}>
      <QueryClientProvider client={queryClient}>
        <SettingsProvider>
          <LiveProvider>
            <LaunchedApp>{children}</LaunchedApp>
          </LiveProvider>
        </SettingsProvider>
      </QueryClientProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
