import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';

import { App } from '@/components/App';
import { showToast } from '@/components/ui';
import { createServices } from '@/services/createServices';
import { expoPlatform } from '@/services/platform/expoPlatform';

import { browserFileExchange } from './browser/fileExchange';
import { createFakePlatform } from './fakes/platform';
import { seedDatabase } from './seeds';

const scenarios = new Set(new URLSearchParams(window.location.search).get('scenario')?.split(','));
const fakePlatform = createFakePlatform(scenarios, expoPlatform.sqlDriver);
fakePlatform.intents.addStartListener((targetName) => showToast(`Demo phone opened ${targetName}`));
const services = createServices({
  ...expoPlatform,
  ...fakePlatform,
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
