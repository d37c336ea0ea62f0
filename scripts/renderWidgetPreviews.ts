// Usage: npx tsx scripts/renderWidgetPreviews.ts. Draws the widget picker's images in assets/widgets/.
import { runInGallery } from '@/e2e/widgets/runInGallery';
import { WIDGET_TYPES } from '@/lib/widgets/widgetCatalog';

void runInGallery({ deviceScaleFactor: 3 }, async (page) => {
  for (const type of WIDGET_TYPES) {
    await page
      .getByTestId(`${type}-typical-fourByOne`)
      .screenshot({ path: `assets/widgets/${type}.png`, omitBackground: true });
  }
});
