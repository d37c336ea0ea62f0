import { Banner, Button, ListRow, RowGroup, showToast, SkeletonRows, SwitchRow } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { useSetFastRefresh, useWidgetStatus } from '@/hooks/widgets/useWidgetStatus';

const PERMISSION_TITLE = 'Alarms and reminders';
const PERMISSION_LABELS = {
  granted: 'Allowed',
  denied: 'Not allowed',
  notRequired: 'Not needed on this Android version',
};

export function RefreshCard() {
  const { widgetHost } = useServices();
  const { data: status, isError, refetch } = useWidgetStatus();
  const setFastRefresh = useSetFastRefresh();

  const saveChoice = (isEnabled: boolean) =>
    setFastRefresh(isEnabled).catch(() => showToast('This setting couldn’t be saved. Try again.', 'danger'));

  const [openPermissionPage] = useSingleFlight(async () => {
    // Asking for the permission is the opt-in, so no second step follows the grant.
    if (status?.permission === 'denied') await saveChoice(true);
    try {
      await widgetHost.openPermissionPage();
    } catch {
      showToast(`That page didn’t open. Search Android’s Settings for “${PERMISSION_TITLE}”.`, 'danger');
    }
    await refetch();
  });

  if (isError) {
    return (
      <Banner
        tone="warning"
        message="The update schedule couldn’t be checked. Widgets still update every 30 min."
      >
        <Button variant="secondary" label="Check again" onPress={() => void refetch()} />
      </Banner>
    );
  }
  if (!status) return <SkeletonRows rowCount={2} />;

  const { permission, isFastRefreshActive } = status;
  const isDenied = permission === 'denied';
  return (
    <RowGroup>
      {isDenied ? (
        <ListRow
          icon="timer-outline"
          tone="warning"
          title="Every 30 min"
          subtitle="Or 5 min, if you allow alarms"
        />
      ) : (
        <SwitchRow
          icon="timer-outline"
          tone={isFastRefreshActive ? 'success' : 'neutral'}
          title="Faster updates"
          subtitle={isFastRefreshActive ? 'Every 5 min' : 'Off: every 30 min'}
          isChecked={isFastRefreshActive}
          onChange={(isEnabled) => void saveChoice(isEnabled)}
        />
      )}
      <ListRow
        title={PERMISSION_TITLE}
        subtitle={PERMISSION_LABELS[permission]}
        trailing={
          permission !== 'notRequired' && (
            <Button
              variant={isDenied ? 'primary' : 'text'}
              label={isDenied ? 'Allow' : 'Change'}
              accessibilityLabel={isDenied ? 'Allow alarms' : 'Change the alarm permission'}
              onPress={() => void openPermissionPage()}
            />
          )
        }
      />
    </RowGroup>
  );
}
