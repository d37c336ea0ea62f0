import { NumberedSteps } from '@/components/hardwareTests/NumberedSteps';
import { AppText, Card, Columns, Page, Section, useIsWideLayout } from '@/components/ui';
import { useWidgetStatus } from '@/hooks/widgets/useWidgetStatus';
import { WIDGET_TYPES } from '@/lib/widgets/widgetCatalog';

import { PlacedWidgets } from './PlacedWidgets';
import { RefreshCard } from './RefreshCard';
import { WidgetOffer } from './WidgetOffer';

const ADD_STEPS = [
  'Touch and hold an empty spot on your home screen.',
  'Choose Widgets, then CoreGauge.',
  'Drag a widget into place. Hold it again to resize it.',
];

export function WidgetsScreen() {
  const isWide = useIsWideLayout();
  const canPin = useWidgetStatus().data?.canPinWidgets ?? true;
  // Without Add buttons the instructions are the only way to add a widget, so they precede the previews.
  const areInstructionsFirst = !canPin && !isWide;
  const instructions = (
    <Section title="How to add one">
      <Card>
        <NumberedSteps steps={ADD_STEPS} />
      </Card>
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
