import { CATEGORY_ICONS } from '@/components/overview/categoryIcons';
import { Banner, Button, ListRow, RowGroup, SkeletonRows } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { usePlacedWidgets } from '@/hooks/widgets/usePlacedWidgets';
import { formatRecentDateTime } from '@/lib/format/dateTime';
import { WIDGET_CATALOG } from '@/lib/widgets/widgetCatalog';

export function PlacedWidgets() {
  const { clock } = useServices();
  const { data: placedWidgets, isError, refetch } = usePlacedWidgets();

  if (isError) {
    return (
      <Banner tone="warning" message="Your home screen’s widgets couldn’t be listed.">
        <Button variant="secondary" label="Try again" onPress={() => void refetch()} />
      </Banner>
    );
  }
  if (!placedWidgets) return <SkeletonRows rowCount={1} />;
  return (
    <RowGroup>
      {placedWidgets.length === 0 && (
        <ListRow
          icon="widgets-outline"
          tone="neutral"
          title="No widgets yet"
          subtitle="Widgets you add are listed here"
        />
      )}
      {placedWidgets.map(({ widgetId, type, lastUpdate }) => (
        <ListRow
          key={widgetId}
          icon={CATEGORY_ICONS[WIDGET_CATALOG[type].category]}
          tone={WIDGET_CATALOG[type].category}
          title={WIDGET_CATALOG[type].title}
          subtitle={
            lastUpdate
              ? `Updated: ${formatRecentDateTime(lastUpdate, clock.getWallTimeMs())}`
              : 'No update recorded yet'
          }
        />
      ))}
    </RowGroup>
  );
}
