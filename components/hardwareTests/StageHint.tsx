import { useState } from 'react';

import { useTimeout } from '@/hooks/hardwareTests/useTimeout';

import { StagePanel } from './StagePanel';

const HINT_DURATION_MS = 2000;

/** Disappears after a moment, so that the pixels under it can be inspected. */
export function StageHint({ title, caption }: { title: string; caption: string }) {
  const [isShown, setIsShown] = useState(true);
  useTimeout(() => setIsShown(false), HINT_DURATION_MS);
  return isShown ? <StagePanel title={title} caption={caption} /> : null;
}
