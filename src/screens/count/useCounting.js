import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useRef } from 'react';
import { useDispatch } from 'react-redux';
import {
  showToast,
  withdrawOutdated,
} from '../../components/feedback/toasts.js';
import {
  useOpenPanel,
  useOverlay,
} from '../../components/overlays/Overlays.js';
import { leaveField } from '../../components/scanning/keyStream.js';
import { scanSession } from '../../store/count/scanning.js';
import useScans from '../common/useScans.js';
import describeNotice from './describeNotice.js';
import Questions from './Questions.js';
import useOfferReopen from './useOfferReopen.js';
import useUndo from './useUndo.js';

/** What screens and scanners send to the session. */
function useInputs(session, screen) {
  const openPanel = useOpenPanel();
  return useMemo(() => {
    function scan(code) {
      const panel = openPanel.current;
      const isCovered = Boolean(panel) && panel.session !== session;
      return session.send({ type: 'scan', code, isCovered });
    }
    return {
      scan,
      openSheet: itemId => session.send({ type: 'open', itemId }),
      addItem: name => session.send({ type: 'addItem', name }),
      isSettled: () => session.whenIdle().then(() => !session.getQuestion()),

      onScan(code) {
        // What is typed next is for this scan's sheet, unless a pack's size is still to be typed.
        if (session.getQuestion()?.kind !== 'pack') {
          leaveField();
        }
        screen.current.onScan?.();
        scan(code);
      },
      onKey(key) {
        const isAsked = session.isBusy() || session.getQuestion() !== null;
        const startsSearch = !openPanel.current && /^\S$/.test(key);
        const isTaken = isAsked ? key !== 'Tab' : startsSearch;
        if (isTaken) {
          session.send({ type: 'key', key });
        }
        return isTaken;
      },
    };
  }, [openPanel, screen, session]);
}

/**
 * Makes a screen count: it takes a typing scanner's codes, and shows the questions and notices that
 * follow. Returns `scan(code)`, `openSheet(itemId)`, `addItem(name)` and `isSettled()`, which
 * waits for every scan and resolves to whether no question is left.
 *
 * The screen may pass `onScan()`, `onCounted({ byAnswer })` for when a run of changes has been saved,
 * `onSearchKey(key)` for what is typed with nothing open, `toastsAtTop`, and `onNotice(notice)`,
 * which returns true if it shows that notice itself.
 */
export default function useCounting(inventoryId, handlers = {}) {
  const dispatch = useDispatch();
  const open = useOverlay();
  const offerReopen = useOfferReopen(inventoryId);
  const undo = useUndo(inventoryId);
  const session = useMemo(
    () => dispatch(scanSession(inventoryId)),
    [dispatch, inventoryId],
  );
  const screen = useRef(handlers);
  screen.current = handlers;
  const inputs = useInputs(session, screen);
  useScans(inputs.onScan, inputs.onKey);

  useFocusEffect(
    useCallback(() => {
      let isOfferingReopen = false;
      async function onNotice(notice) {
        const isClosed =
          notice.retry && notice.error.code === 'inventoryClosed';
        if (isClosed && !isOfferingReopen) {
          isOfferingReopen = true;
          const reopened = await offerReopen();
          isOfferingReopen = false;
          if (reopened) {
            session.send(notice.retry);
          }
        } else if (notice.searchKey) {
          screen.current.onSearchKey?.(notice.searchKey);
        } else if (notice.say && !screen.current.onNotice?.(notice)) {
          const atTop = screen.current.toastsAtTop;
          const onUndo = notice.say === 'removed' ? undo : undefined;
          showToast({ ...describeNotice(notice), onUndo, atTop });
        }
      }

      session.showOn({
        onNotice,
        onWrite: withdrawOutdated,
        onCounted: how => screen.current.onCounted?.(how),
        showQuestions: () =>
          open(
            close => (
              <Questions
                session={session}
                inventoryId={inventoryId}
                listener={inputs}
                close={close}
              />
            ),
            {
              session,
              onCancel: () => session.send({ type: 'cancel' }),
              onTapOutside: () => session.send({ type: 'tapOutside' }),
            },
          ),
      });
    }, [inputs, inventoryId, offerReopen, open, session, undo]),
  );

  return inputs;
}
