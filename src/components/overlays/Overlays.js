import {
  createContext,
  Fragment,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
} from 'react';
import DoubleTapShield from '../controls/DoubleTapShield.js';
import OverlayFrame from './OverlayFrame.js';
import { hideToast, Toasts, withdrawUndo } from '../feedback/toasts.js';
import { KeysOutsideFields } from '../scanning/keyStream.js';

const OpenContext = createContext(null);
const ShowingContext = createContext(false);
const OpenPanelContext = createContext(null);

/**
 * `open(close => <Panel />, options)` shows a sheet, or a dialog with `{ dialog: true }`. It
 * resolves to the value given to `close`, once the panel has gone, so it is safe to navigate then.
 * With `{ holdsText: true }`, a stray tap outside does not close it. A panel that decides for itself
 * when to close passes `onCancel` (Back or Escape) and `onTapOutside`.
 */
export const useOverlay = () => useContext(OpenContext);
export const useOverlayShowing = () => useContext(ShowingContext);
/** A ref to the open panel's options and its `cancel`. It is null as soon as the panel starts to close. */
export const useOpenPanel = () => useContext(OpenPanelContext);

let opened = 0;

/** The app's only modal. Panels take turns in it, since iOS cannot present two at once. */
export function Overlays({ children }) {
  const [waiting, setWaiting] = useState([]);
  const [closing, setClosing] = useState(null);
  const open = useCallback(
    (render, options) =>
      new Promise(resolve => {
        withdrawUndo();
        const panel = { key: ++opened, render, resolve, ...options };
        setWaiting(panels => [...panels, panel]);
      }),
    [],
  );

  // Another account must not see this one's last toast.
  useEffect(() => hideToast, []);

  const [panel] = waiting;
  // Tied to its panel, so that a late or repeated call cannot close the next one.
  const close = result =>
    setClosing(before =>
      before?.key >= panel.key ? before : { key: panel.key, result },
    );
  const visible = Boolean(panel) && closing?.key !== panel.key;
  const cancel = panel?.onCancel ?? (() => close(undefined));
  const openPanel = useRef(null);
  openPanel.current = visible ? { ...panel, cancel } : null;

  function finish() {
    if (panel && !visible) {
      panel.resolve(closing.result);
      setWaiting(panels => panels.filter(other => other !== panel));
    }
  }

  return (
    <OpenContext value={open}>
      <KeysOutsideFields />
      <OpenPanelContext value={openPanel}>
        <ShowingContext value={Boolean(panel)}>{children}</ShowingContext>
      </OpenPanelContext>
      {!visible && <Toasts />}
      {!panel && <DoubleTapShield />}
      <OverlayFrame
        visible={visible}
        dialog={panel?.dialog}
        onTapOutside={
          panel?.holdsText ? undefined : (panel?.onTapOutside ?? cancel)
        }
        onCancel={cancel}
        onGone={finish}
      >
        {panel && <Fragment key={panel.key}>{panel.render(close)}</Fragment>}
      </OverlayFrame>
    </OpenContext>
  );
}
