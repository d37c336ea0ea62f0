import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import { Banner, TextField } from '@/components/ui';
import { parseRefreshInterval, type RefreshIntervalInput } from '@/lib/settings/refreshInterval';

const CLAMP_MESSAGES = {
  raised: 'That’s too fast. The interval is set to the minimum, 500 ms.',
  lowered: 'That’s too slow. The interval is set to the maximum, 5,000 ms.',
};

/** Null once the stored interval differs from the clamped one, as it does after Clear all data. */
function getClampMessage(input: RefreshIntervalInput | null, refreshMs: number): string | null {
  if (input?.outcome !== 'raised' && input?.outcome !== 'lowered') return null;
  return input.refreshMs === refreshMs ? CLAMP_MESSAGES[input.outcome] : null;
}

interface RefreshIntervalFieldProps {
  refreshMs: number;
  onChange: (refreshMs: number) => void;
}

export function RefreshIntervalField({ refreshMs, onChange }: RefreshIntervalFieldProps) {
  // Null while the field shows the stored value.
  const [draft, setDraft] = useState<string | null>(null);
  const [committedInput, setCommittedInput] = useState<RefreshIntervalInput | null>(null);
  const isFocused = useIsFocused();

  function commitDraft() {
    if (draft === null) return;
    const input = parseRefreshInterval(draft);
    setCommittedInput(input);
    if (input.outcome === 'refused') return;
    setDraft(null);
    onChange(input.refreshMs);
  }

  // On Android, neither Back, which hides the keyboard, nor a change of tab is sure to blur the field.
  const commitLatestDraft = useEffectEvent(commitDraft);
  useEffect(() => {
    if (!isFocused) return;
    const subscription = Keyboard.addListener('keyboardDidHide', () => commitLatestDraft());
    return () => {
      subscription.remove();
      commitLatestDraft();
    };
  }, [isFocused]);

  const clampMessage = getClampMessage(committedInput, refreshMs);
  return (
    <>
      <TextField
        label="Refresh interval"
        suffix="ms"
        inputMode="numeric"
        enterKeyHint="done"
        value={draft ?? String(refreshMs)}
        hint="From 500 to 5,000 ms. A longer interval uses less battery."
        error={committedInput?.outcome === 'refused' ? 'Enter a whole number from 500 to 5,000.' : undefined}
        onChangeText={(text) => {
          setDraft(text);
          setCommittedInput(null);
        }}
        onSubmitEditing={commitDraft}
        onBlur={commitDraft}
      />
      {clampMessage !== null && <Banner tone="warning" message={clampMessage} />}
    </>
  );
}
