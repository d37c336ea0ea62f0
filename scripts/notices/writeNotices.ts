// Usage: npm run notices. Writes the licence notices that the About screen shows.
import { writeFileSync } from 'node:fs';

import { exportProductionBundle } from '@/scripts/android/productionBundle';

import { collectNotices } from './collectNotices';

writeFileSync(
  'lib/about/notices.json',
  `${JSON.stringify(collectNotices(exportProductionBundle().sourcePaths), null, 2)}\n`,
);
