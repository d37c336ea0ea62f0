import { memo } from 'react';

import { showToast, ValueRow } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import type { DetailField } from '@/lib/details/fields';
import { isReading } from '@/lib/live/liveSamples';

const COPY_ACTIONS = [
  { name: 'longpress', label: 'Copy value' },
  { name: 'activate', label: 'Copy value' },
];

/** Memoised on its text, so that a tick renders only the rows whose value changed. */
export const FieldRow = memo(function FieldRow({ label, value, caption }: DetailField) {
  const { copyText, playLongPressHaptic } = useServices();
  if (!isReading(value)) return <ValueRow label={label} caption={caption} value={value} isUnavailable />;

  async function copyValue() {
    playLongPressHaptic();
    try {
      await copyText(value);
      showToast(`${label} copied`);
    } catch {
      showToast('The value couldn’t be copied. Try again.', 'danger');
    }
  }

  return (
    <ValueRow
      label={label}
      caption={caption}
      value={value}
      onLongPress={copyValue}
      accessibilityActions={COPY_ACTIONS}
      onAccessibilityAction={copyValue}
    />
  );
});
