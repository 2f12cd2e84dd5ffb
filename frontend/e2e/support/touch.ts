import type { Locator, Page } from '@playwright/test';

const SWIPE_DISTANCE = 160;
const SWIPE_STEP = 20;

/** Sends touch events, as a finger on a phone would. */
export async function swipeLeft(page: Page, element: Locator) {
  await element.hover();
  const box = (await element.boundingBox())!;
  const x = box.x + box.width * 0.75;
  const y = box.y + box.height / 2;
  const session = await page.context().newCDPSession(page);
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
  for (let offset = SWIPE_STEP; offset <= SWIPE_DISTANCE; offset += SWIPE_STEP) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: x - offset, y }],
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
