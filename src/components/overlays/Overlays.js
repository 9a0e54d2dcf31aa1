import {
  createContext,
  Fragment,
  useCallback,
  useContext,
  useState,
} from 'react';
import OverlayFrame from './OverlayFrame.js';
import { withdrawUndo } from '../feedback/toasts.js';

const OpenContext = createContext(null);
const ShowingContext = createContext(false);

/**
 * `open(close => <Panel />, options)` shows a sheet, or a dialog with `{ dialog: true }`. It
 * resolves to the value given to `close`, once the panel has gone, so it is safe to navigate then.
 * With `{ holdsText: true }`, a stray tap outside does not close it.
 */
export const useOverlay = () => useContext(OpenContext);
export const useOverlayShowing = () => useContext(ShowingContext);

let opened = 0;

/** The app's only modal. Panels take turns in it, since iOS cannot present two at once. */
export function Overlays({ children }) {
  const [waiting, setWaiting] = useState([]);
  const [closing, setClosing] = useState(null);
  const open = useCallback(
    (render, options) =>
      new Promise(resolve => {
        // Once the panel shows, toasts go to it and the one behind is out of reach.
        withdrawUndo();
        const panel = { key: ++opened, render, resolve, ...options };
        setWaiting(panels => [...panels, panel]);
      }),
    [],
  );

  const [panel] = waiting;
  // Tied to its panel, so that a late or repeated call cannot close the next one.
  const close = result =>
    setClosing(before =>
      before?.key >= panel.key ? before : { key: panel.key, result },
    );
  const visible = Boolean(panel) && closing?.key !== panel.key;
  function finish() {
    if (panel && !visible) {
      panel.resolve(closing.result);
      setWaiting(panels => panels.filter(other => other !== panel));
    }
  }

  return (
    <OpenContext value={open}>
      <ShowingContext value={Boolean(panel)}>{children}</ShowingContext>
      <OverlayFrame
        visible={visible}
        dialog={panel?.dialog}
        holdsText={panel?.holdsText}
        onCancel={() => close(undefined)}
        onGone={finish}
      >
        {panel && <Fragment key={panel.key}>{panel.render(close)}</Fragment>}
      </OverlayFrame>
    </OpenContext>
  );
}
