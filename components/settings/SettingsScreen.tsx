import { router } from 'expo-router';

import {
  AppText,
  Card,
  Columns,
  Icon,
  ListRow,
  Page,
  RowGroup,
  Section,
  SegmentedTabs,
  showToast,
} from '@/components/ui';
import { useSetting, useUpdateSettings } from '@/contexts/SettingsContext';
import type { Settings } from '@/lib/settings/settings';

import { ClearDataRow } from './ClearDataRow';
import { RefreshIntervalField } from './RefreshIntervalField';

const TEMP_UNIT_OPTIONS = [
  { value: 'C', label: '°C' },
  { value: 'F', label: '°F' },
] as const;

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function SettingsScreen() {
  const updateSettings = useUpdateSettings();

  function saveChanges(changes: Partial<Settings>) {
    updateSettings(changes).catch(() =>
      showToast('This setting couldn’t be saved. It lasts until you close CoreGauge.', 'danger'),
    );
  }

  return (
    <Page title="Settings" subtitle="Everything stays on this phone">
      <Columns>
        <>
          <Section title="Readings">
            <Card>
              <RefreshIntervalField
                refreshMs={useSetting('refreshMs')}
                onChange={(refreshMs) => saveChanges({ refreshMs })}
              />
            </Card>
          </Section>
          <Section title="Appearance">
            <Card>
              <AppText variant="label">Temperature unit</AppText>
              <SegmentedTabs
                label="Temperature unit"
                options={TEMP_UNIT_OPTIONS}
                value={useSetting('tempUnit')}
                onChange={(tempUnit) => saveChanges({ tempUnit })}
              />
              <AppText variant="label">Theme</AppText>
              <SegmentedTabs
                label="Theme"
                options={THEME_OPTIONS}
                value={useSetting('theme')}
                onChange={(theme) => saveChanges({ theme })}
              />
            </Card>
          </Section>
        </>
        <Section title="Data and privacy">
          <RowGroup>
            <ListRow
              icon="database-search-outline"
              tone="network"
              title="Data sources"
              subtitle="Where each number comes from"
              trailing={<Icon name="chevron-right" />}
              onPress={() => router.push('/data-sources')}
            />
            <ListRow
              icon="information-outline"
              title="About"
              subtitle="Version, privacy and licences"
              trailing={<Icon name="chevron-right" />}
              onPress={() => router.push('/about')}
            />
            <ClearDataRow />
          </RowGroup>
        </Section>
      </Columns>
    </Page>
  );
}
