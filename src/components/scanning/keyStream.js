// The app's one stream of keys. It joins what fields and the device report, and hands scans and
// typing to the listener that came last.
import { useEffect, useRef, useSyncExternalStore } from 'react';
import { HEARS_TAB, KeyListener, useFieldKeys } from '../../device/keys';
import {
  hearPress,
  hearSilence,
  mayBeScan,
  NO_KEYS,
  patienceMs,
} from '../../rules/scanning/keyRuns.js';
import StrayKeys from './StrayKeys.js';

export { leaveField } from '../../device/keys';

/** After a busy spell a timer can run ahead of keys that came before it was due. */
const LATE_KEYS_MS = 20;

const listeners = [];
const watchers = new Set();
let keys = NO_KEYS;
let timer = null;

/**
 * `onScan(code)` gets each scan. `onKey(key)` gets what a person types outside any field, and
 * returns true if it takes it. Returns a function that stops listening.
 */
export function listenForScans(listener) {
  listeners.push(listener);
  watchers.forEach(watcher => watcher());
  return () => {
    listeners.splice(listeners.indexOf(listener), 1);
    watchers.forEach(watcher => watcher());
  };
}

/** Whether keys are coming as fast as a scanner's, so that their text may yet be taken back. */
export const mayBeScanning = () => timer !== null && mayBeScan(keys.run);

const sendKey = key => Boolean(listeners.at(-1)?.onKey?.(key));

/** Fields have their keys already. The others were held back until now. */
function passOnTyping(presses) {
  let isTaken = false;
  for (const press of presses) {
    isTaken = !press.field && !press.sent && sendKey(press.text ?? press.key);
    press.sent = true;
  }
  return isTaken;
}

function takeBack(run) {
  const textBefore = new Map();
  for (const press of [...run].reverse()) {
    if (press.field) {
      textBefore.set(press.field, press.textBefore);
    } else if (press.sent) {
      [...press.text].forEach(() => sendKey('Backspace'));
    }
  }
  textBefore.forEach((text, field) => field.current?.onChangeText(text));
}

function passOnScan({ code, run }) {
  takeBack(run);
  const field = run[0].field?.current;
  if (field?.takesScan) {
    field.onChangeText(code);
    return false;
  }
  listeners.findLast(listener => listener.onScan)?.onScan(code);
  return true;
}

function onSilence() {
  timer = null;
  const heard = !HEARS_TAB && hearSilence(keys);
  if (heard) {
    keys = heard.keys;
    passOnScan(heard.scan);
  } else {
    // The run is kept, since its next key may only be late. If it ends as a scan, this is taken back.
    passOnTyping(keys.run);
  }
}

/** Returns true if the key must do nothing else, such as press the focused button. */
function onPress(press) {
  if (!listeners.length) {
    return false;
  }
  const { typed, scan, ...heard } = hearPress(keys, press);
  keys = heard.keys;
  clearTimeout(timer);
  timer = null;
  if (scan) {
    return passOnScan(scan);
  }
  const isTaken = typed.length === 0 || passOnTyping(typed);
  if (!press.text) {
    return isTaken;
  }
  timer = setTimeout(() => {
    timer = setTimeout(onSilence, LATE_KEYS_MS);
  }, patienceMs(keys.run));
  // A lone space is how a keyboard presses a button.
  return !press.field && (press.text !== ' ' || keys.run.length > 1);
}

/** The props that join a controlled TextInput, which has these `props`, to the stream. */
export function useKeyStream(props) {
  const field = useRef(props);
  field.current = props;
  useEffect(
    () => () => {
      field.current = null;
    },
    [],
  );
  return useFieldKeys(
    (press, { inField }) =>
      onPress(inField ? { ...press, field, textBefore: props.value } : press),
    props,
  );
}

function watch(watcher) {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}

/** Hears the keys that no field gets, while anything listens. */
export function KeysOutsideFields({ inModal }) {
  return useSyncExternalStore(watch, () => listeners.length > 0) ? (
    <>
      <KeyListener onPress={onPress} inModal={inModal} />
      <StrayKeys />
    </>
  ) : null;
}
