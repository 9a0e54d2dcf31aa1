import { useEffect } from 'react';

const NAMED_KEYS = ['Enter', 'Tab', 'Backspace'];

export const HEARS_TAB = true;

const isField = element => element?.matches?.('input, textarea');

/** Gives `onPress` the event's own time, since a busy page handles its keys in bunches. */
function report(event, onPress) {
  const { key, timeStamp: at } = event;
  // Windows reports AltGr, which types characters, as Ctrl and Alt.
  const isShortcut = event.metaKey || (event.ctrlKey && !event.altKey);
  const press = NAMED_KEYS.includes(key)
    ? { key, at }
    : key?.length === 1 && !event.repeat && { text: key, at };
  if (press && !isShortcut && onPress(press)) {
    event.preventDefault();
    event.stopPropagation();
  }
}

export function useFieldKeys(onPress) {
  return {
    onKeyPress: event =>
      report(event, press => onPress(press, { inField: true })),
  };
}

export function leaveField() {
  if (isField(document.activeElement)) {
    document.activeElement.blur();
  }
}

export function KeyListener({ onPress, inModal }) {
  useEffect(() => {
    // The page's listener hears a modal's keys as well.
    if (inModal) {
      return;
    }
    const hear = event => isField(event.target) || report(event, onPress);
    window.addEventListener('keydown', hear, true);
    return () => window.removeEventListener('keydown', hear, true);
  }, [inModal, onPress]);
  return null;
}
