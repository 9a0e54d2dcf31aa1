/**
 * Types codes as a Bluetooth or USB scanner does: each key goes to whatever has the focus, without
 * waiting for the page to take the last one.
 */
export async function typeAsScanner(page, codes, { gapMs = 0 } = {}) {
  const session = await page.context().newCDPSession(page);
  const sent = [];
  const press = (key, text, windowsVirtualKeyCode) => {
    for (const event of [{ type: 'keyDown', text }, { type: 'keyUp' }]) {
      sent.push(
        session.send('Input.dispatchKeyEvent', {
          key,
          windowsVirtualKeyCode,
          ...event,
        }),
      );
    }
  };
  for (const code of codes) {
    [...code].forEach(character => press(character, character));
    press('Enter', '\r', 13);
    await new Promise(resolve => setTimeout(resolve, gapMs));
  }
  await Promise.all(sent);
  await session.detach();
}
