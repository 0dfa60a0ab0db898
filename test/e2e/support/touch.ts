import { getButton } from './app';

/** Taps a button twice with the page's clock paused, so that a slow machine does not lengthen the interval. */
export async function doubleTapButton(page, name, expectFirstResult) {
  await getButton(page, name).hover();
  const { x, y, width, height } = await getButton(page, name).boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 60_000);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await expectFirstResult();
  await page.touchscreen.tap(x + width / 2 + 4, y + height / 2 + 4);
  await page.clock.resume();
}

/** Returns a touch screen on which each finger, named by a number, is pressed, moved and lifted separately. */
export async function openTouchScreen(page) {
  const client = await page.context().newCDPSession(page);
  const pointsById = new Map();
  const dispatchTouches = (type, touchPoints = [...pointsById.values()]) =>
    client.send('Input.dispatchTouchEvent', { type, touchPoints });
  const touchScreen = {
    async pressFinger(id, locator) {
      await locator.hover({ trial: true });
      const { x, y, width, height } = await locator.boundingBox();
      pointsById.set(id, { id, x: x + width / 2, y: y + height / 2 });
      await dispatchTouches('touchStart');
    },
    async moveFinger(id, deltaX, deltaY = 0) {
      const { x, y } = pointsById.get(id);
      for (const fraction of [0.25, 0.5, 0.75, 1]) {
        pointsById.set(id, { id, x: x + fraction * deltaX, y: y + fraction * deltaY });
        await dispatchTouches('touchMove');
      }
    },
    async liftFinger(id) {
      await dispatchTouches('touchEnd', [pointsById.get(id)]);
      pointsById.delete(id);
    },
    async tapFinger(id, locator) {
      await touchScreen.pressFinger(id, locator);
      await touchScreen.liftFinger(id);
    },
  };
  return touchScreen;
}
