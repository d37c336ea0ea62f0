import type { Page } from 'playwright-core';

export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export async function tapThroughColors(page: Page) {
  for (let colorNumber = 1; colorNumber <= 6; colorNumber += 1) {
    await clickButton(page, new RegExp(`${colorNumber} of 6`));
  }
}

export async function saveVerdict(page: Page, label: 'Pass' | 'Fail', note?: string) {
  await page.getByRole('radio', { name: label }).click();
  if (note) await page.getByLabel('Note (optional)').fill(note);
  await clickButton(page, 'Save result');
}

/** Drags across the top `heightFraction` of the Touch Grid, in strokes that are closer than its cells. */
export async function paintGrid(page: Page, heightFraction: number) {
  const STROKE_SPACING = 40;
  const bounds = await page.getByLabel('Touch grid', { exact: true }).boundingBox();
  if (!bounds) throw new Error('The touch grid is not visible');
  await page.mouse.move(1, 1);
  await page.mouse.down();
  for (let y = 1; y < bounds.height * heightFraction; y += STROKE_SPACING) {
    await page.mouse.move(1, y);
    await page.mouse.move(bounds.width - 1, y, { steps: Math.ceil(bounds.width / STROKE_SPACING) });
  }
  await page.mouse.up();
}

/** Puts `fingerCount` fingers on the screen. Resolves to the function that lifts them. */
export async function pressFingers(page: Page, fingerCount: number) {
  const session = await page.context().newCDPSession(page);
  const touchPoints = Array.from({ length: fingerCount }, (_, id) => ({
    id,
    x: 70 + id * 90,
    y: 560 - (id % 2) * 110,
  }));
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  return () => session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
