import { AppText, Columns, Page, Section, useIsWideLayout } from '@/components/ui';
import { useWidgetStatus } from '@/hooks/widgets/useWidgetStatus';
import { WIDGET_TYPES } from '@/lib/widgets/widgetCatalog';

import { AddInstructions } from './AddInstructions';
import { PlacedWidgets } from './PlacedWidgets';
import { RefreshCard } from './RefreshCard';
import { WidgetOffer } from './WidgetOffer';

export function WidgetsScreen() {
  const isWide = useIsWideLayout();
  const canPin = useWidgetStatus().data?.canPinWidgets ?? true;
  // Without Add buttons the instructions are the only way to add a widget, so they precede the previews.
  const areInstructionsFirst = !canPin && !isWide;
  const instructions = (
    <Section title="How to add one">
      <AddInstructions />
    </Section>
  );

  return (
    <Page title="Widgets" subtitle="For your home screen">
      {!isWide && <RefreshCard />}
      {areInstructionsFirst && instructions}
      <Columns>
        <>
          {WIDGET_TYPES.map((type) => (
            <WidgetOffer key={type} type={type} canPin={canPin} />
          ))}
        </>
        <>
          {isWide && (
            <Section title="Updates">
              <RefreshCard />
            </Section>
          )}
          <Section title="On your home screen">
            <PlacedWidgets />
            <AppText variant="caption" isMuted>
              Android can delay updates to save battery, so each widget shows the time of its reading.
            </AppText>
          </Section>
          {!areInstructionsFirst && instructions}
        </>
      </Columns>
    </Page>
  );
}
