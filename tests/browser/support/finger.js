const STEPS = 20;

export async function centreOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Counts frames and not time, so that a slow machine sees every step too. */
async function frames(page, count) {
  for (let frame = 0; frame < count; frame++) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

/** Puts a finger on `from`, slides it `dy` pixels down, and ends the touch with `end`. */
export async function slide({ page }, from, dy, end = 'touchEnd') {
  // Hovering waits until the target is still and takes touches.
  await from.hover();
  await frames(page, 4);
  const { x, y } = await centreOf(from);
  const session = await page.context().newCDPSession(page);
  const touch = async (type, ...touchPoints) => {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
    await frames(page, 2);
  };
  await touch('touchStart', { x, y });
  for (let step = 1; step <= STEPS; step++) {
    await touch('touchMove', { x, y: y + (dy * step) / STEPS });
  }
  await touch(end);
}
