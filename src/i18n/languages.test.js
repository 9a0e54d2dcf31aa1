import en from './en/index.js';
import es from './es/index.js';

/** Each message's key with its placeholders. */
const outline = (messages, path = '') =>
  Object.entries(messages).flatMap(([key, message]) =>
    typeof message === 'string'
      ? `${path}${key} ${(message.match(/{{\w+}}/g) ?? []).sort()}`
      : outline(message, `${path}${key}.`),
  );

test('Spanish has every English message, with the same placeholders', () => {
  expect(outline(es).sort()).toEqual(outline(en).sort());
});
