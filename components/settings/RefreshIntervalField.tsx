import { useState } from 'react';

import { Banner, TextField } from '@/components/ui';
import { parseRefreshInterval, type RefreshIntervalInput } from '@/lib/settings/refreshInterval';

const CLAMP_MESSAGES = {
  raised: 'That’s too fast. The interval is set to the minimum, 500 ms.',
  lowered: 'That’s too slow. The interval is set to the maximum, 5,000 ms.',
};

interface RefreshIntervalFieldProps {
  refreshMs: number;
  onChange: (refreshMs: number) => void;
}

export function RefreshIntervalField({ refreshMs, onChange }: RefreshIntervalFieldProps) {
  // Null while the field shows the stored value.
  const [draft, setDraft] = useState<string | null>(null);
  const [outcome, setOutcome] = useState<RefreshIntervalInput['outcome']>('accepted');

  function commitDraft() {
    if (draft === null) return;
    const input = parseRefreshInterval(draft);
    setOutcome(input.outcome);
    if (input.outcome === 'refused') return;
    setDraft(null);
    onChange(input.refreshMs);
  }

  return (
    <>
      <TextField
        label="Refresh interval"
        suffix="ms"
        inputMode="numeric"
        enterKeyHint="done"
        value={draft ?? String(refreshMs)}
        hint="From 500 to 5,000 ms. A longer interval uses less battery."
        error={outcome === 'refused' ? 'Enter a whole number from 500 to 5,000.' : undefined}
        onChangeText={(text) => {
          setDraft(text);
          setOutcome('accepted');
        }}
        onSubmitEditing={commitDraft}
        onBlur={commitDraft}
      />
      {(outcome === 'raised' || outcome === 'lowered') && (
        <Banner tone="warning" message={CLAMP_MESSAGES[outcome]} />
      )}
    </>
  );
}
