import { Stack } from 'expo-router';

import { AppProviders } from '@/components/shell/AppProviders';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

// A deep link, such as a widget's, opens above the rail so that Back stays in the app.
export const unstable_settings = { anchor: '(rail)' };

export default function RootLayout() {
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </AppProviders>
  );
}
