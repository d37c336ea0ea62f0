// A page with every widget at fixed sizes and values, for the picker images and the text-fit flow.
import { AppRegistry } from 'react-native';

import { WidgetPreview } from '@/components/widgets/WidgetPreview';
import { WIDGET_TYPES } from '@/lib/widgets/widgetCatalog';
import { getWidgetContent } from '@/lib/widgets/widgetContent';
import { WIDGET_SAMPLES, WIDGET_SIZES } from '@/test/widgetSamples';

const scheme = window.matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';

function Gallery() {
  return Object.entries(WIDGET_SAMPLES).flatMap(([sampleName, { snapshot, tempUnit }]) =>
    WIDGET_TYPES.map((type) => (
      <div key={sampleName + type} style={{ display: 'flex', alignItems: 'start', gap: 8, marginBottom: 8 }}>
        {Object.entries(WIDGET_SIZES).map(([sizeName, size]) => (
          <div key={sizeName} data-testid={`${type}-${sampleName}-${sizeName}`}>
            <WidgetPreview
              type={type}
              size={size}
              scheme={scheme}
              reading={{ content: getWidgetContent(type, snapshot, tempUnit), takenAt: snapshot.takenAt }}
            />
          </div>
        ))}
      </div>
    )),
  );
}

AppRegistry.registerComponent('gallery', () => Gallery);
AppRegistry.runApplication('gallery', { rootTag: document.body });
