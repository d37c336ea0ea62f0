import { ExpoRoot, SplashScreen } from 'expo-router';

import { ServicesContext } from '@/contexts/ServicesContext';
import type { Services } from '@/services/createServices';

const routeContext = require.context('../app', true, /\.tsx$/);

// AppProviders hides the splash screen once the fonts and settings have loaded.
void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
