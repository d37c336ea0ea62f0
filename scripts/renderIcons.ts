// Usage: npx tsx scripts/renderIcons.ts. Draws the launcher and splash images in assets/ from the app mark.
import { APP_ICON_SVG, createMarkElements } from '@/constants/design';
import { launchBrowser } from '@/e2e/support/browser';

const SIZE_PX = 1024;

const SVG_BY_PATH = {
  'assets/icon.png': APP_ICON_SVG,
  // Also the monochrome icon, of which Android uses only the alpha channel.
  'assets/icon-foreground.png': `<svg viewBox="0 0 108 108">${createMarkElements('#FFFFFF')}</svg>`,
};

async function renderIcons() {
  const browser = await launchBrowser();
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const [path, svg] of Object.entries(SVG_BY_PATH)) {
    await page.setContent(`<body style="margin: 0; display: grid">${svg}</body>`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
