const NAMED_KEYS = {
  '\n': { key: 'Enter', text: '\r', windowsVirtualKeyCode: 13 },
  '\t': { key: 'Tab', windowsVirtualKeyCode: 9 },
};

/** For each page, its debugging session and the time of its last key. */
const keyboards = new WeakMap();

/**
 * Each key goes to whatever has the focus, without waiting for the page to take the last one. It
 * carries its own time, as a real key does, so a busy machine cannot change what it means. Those
 * times run ahead of the clock, so do not mix these keys with Playwright's own.
 */
async function pressKeys(page, text, { pauseMs, keyMs }) {
  if (!keyboards.has(page)) {
    const session = await page.context().newCDPSession(page);
    keyboards.set(page, { session, at: 0 });
  }
  const keyboard = keyboards.get(page);
  keyboard.at = Math.max(keyboard.at + pauseMs, Date.now());
  const sent = [...text].flatMap(character => {
    const key = NAMED_KEYS[character] ?? { key: character, text: character };
    keyboard.at += keyMs;
    return [
      { ...key, type: 'keyDown' },
      { ...key, type: 'keyUp', text: undefined },
    ].map(event =>
      keyboard.session.send('Input.dispatchKeyEvent', {
        ...event,
        timestamp: keyboard.at / 1000,
      }),
    );
  });
  await Promise.all(sent);
}

/** Types codes as a Bluetooth or USB scanner does. */
export const typeAsScanner = (page, codes, { ending = '\n' } = {}) =>
  pressKeys(page, codes.map(code => code + ending).join(''), {
    pauseMs: 400,
    keyMs: 1,
  });

export const typeByHand = (page, text) =>
  pressKeys(page, text, { pauseMs: 400, keyMs: 150 });
