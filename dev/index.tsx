import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';

import { App } from '@/components/App';
import { createServices } from '@/services/createServices';
import { expoPlatform } from '@/services/platform/expoPlatform';

import { browserFileExchange } from './browser/fileExchange';
import { createFakePlatform } from './fakes/platform';
import { seedDatabase } from './seeds';

const scenarios = new Set(new URLSearchParams(window.location.search).get('scenario')?.split(','));
const services = createServices({
  ...expoPlatform,
  ...createFakePlatform(scenarios, expoPlatform.sqlDriver),
  files: browserFileExchange,
  playLongPressHaptic: () => undefined,
});
const seeding = seedDatabase(services, scenarios);

function SeededApp() {
  use(seeding);
  return <App services={services} />;
}

registerRootComponent(() => (
  <Suspense>
    <SeededApp />
  </Suspense>
));
