import { useCallback, useState } from 'react';

import { useIsTestVisible, useOnTestHidden } from './useIsTestVisible';
import { useTimeout } from './useTimeout';

export type TorchStatus = 'starting' | 'on' | 'off' | 'failed';

/** While another app holds the camera, CameraX waits for it and reports no error. */
const CAMERA_OPEN_TIMEOUT_MS = 8000;

/** The torch starts at once. It stays off after the test was hidden, until `toggleTorch` is called. */
export function useTorch() {
  const [status, setStatus] = useState<TorchStatus>('starting');
  const isRequested = status === 'starting' || status === 'on';
  const isMounted = useIsTestVisible() && isRequested;
  const onReady = useCallback(() => setStatus((previous) => (previous === 'starting' ? 'on' : previous)), []);
  const onError = useCallback(() => setStatus('failed'), []);

  useOnTestHidden(() => setStatus('off'));
  useTimeout(onError, status === 'starting' ? CAMERA_OPEN_TIMEOUT_MS : null);

  return {
    status,
    isMounted,
    torchProps: { onReady, onError },
    toggleTorch: () => setStatus(isRequested ? 'off' : 'starting'),
  };
}
