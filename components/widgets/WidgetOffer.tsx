import { StyleSheet, View } from 'react-native';

import { useLayoutWidth } from '@/components/charts/useLayoutWidth';
import { Button, Section, showToast } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useSetting } from '@/contexts/SettingsContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useLiveValue } from '@/hooks/live/useLiveValue';
import { useSingleFlight } from '@/hooks/useSingleFlight';
import { WIDGET_CATALOG, type WidgetType } from '@/lib/widgets/widgetCatalog';
import { getWidgetContent } from '@/lib/widgets/widgetContent';

import { WidgetPreview } from './WidgetPreview';

const PREVIEW_HEIGHT = 108;
/** Applies until the first layout, and is the content width on a 360 dp screen. */
const INITIAL_PREVIEW_WIDTH = 264;

function LivePreview({ type }: { type: WidgetType }) {
  const { scheme } = useTheme();
  const tempUnit = useSetting('tempUnit');
  const snapshot = useLiveValue((liveSnapshot) => liveSnapshot);
  const [width, handleLayout] = useLayoutWidth();
  return (
    <View onLayout={handleLayout} style={styles.preview}>
      <WidgetPreview
        type={type}
        scheme={scheme}
        size={{ width: width || INITIAL_PREVIEW_WIDTH, height: PREVIEW_HEIGHT }}
        reading={
          snapshot ? { content: getWidgetContent(type, snapshot, tempUnit), takenAt: snapshot.takenAt } : null
        }
      />
    </View>
  );
}

/** One widget's live preview, with an Add button where the launcher supports pinning. */
export function WidgetOffer({ type, canPin }: { type: WidgetType; canPin: boolean }) {
  const { widgetHost } = useServices();
  const { title } = WIDGET_CATALOG[type];

  const [requestPin] = useSingleFlight(async () => {
    const isPrompted = await widgetHost.requestPin(type).catch(() => false);
    if (!isPrompted)
      showToast('Your home screen didn’t accept the widget. Follow “How to add one”.', 'danger');
  });

  return (
    <Section
      title={title}
      action={
        canPin && (
          <Button
            variant="text"
            icon="plus"
            label="Add"
            accessibilityLabel={`Add ${title} widget to home screen`}
            onPress={() => void requestPin()}
          />
        )
      }
    >
      <LivePreview type={type} />
    </Section>
  );
}

const styles = StyleSheet.create({ preview: { overflow: 'hidden' } });
