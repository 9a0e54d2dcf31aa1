import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { useOverlay } from '../../components/overlays/Overlays.js';
import ScanCatcher from '../../components/scanning/ScanCatcher.js';
import { t } from '../../i18n/index.js';
import { cleanCode } from '../../rules/codes.js';
import { createQueue } from '../../rules/queue.js';
import { pickItem, scanIntoCount } from '../../store/count/counting.js';
import { signalScan } from '../../store/app/phone.js';
import PickItemPanel from '../common/PickItemPanel.js';
import useAttempt from '../common/useAttempt.js';
import QuantitySheet from './QuantitySheet.js';
import QuickCreatePanel from './QuickCreatePanel.js';

/**
 * Handles each scan in a count, from the camera or typed. It resolves once the scan is counted or
 * its question is answered. Questions wait their turn, and known codes are counted meanwhile.
 * `onTyped` gets the codes that a scanner types while a question is showing.
 */
export default function useCountScan(inventoryId, { onTyped } = {}) {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const openOverlay = useOverlay();
  const [questions] = useState(createQueue);

  /** With `givesWay`, the next typed code closes the panel. */
  const open = (render, { givesWay, ...options } = {}) =>
    openOverlay(close => {
      function takeNext(code) {
        if (givesWay) {
          close();
        }
        onTyped(code);
      }
      return (
        <>
          {render(close)}
          {onTyped && <ScanCatcher onCode={takeNext} />}
        </>
      );
    }, options);

  /** Resolves to true if the answer gave the code a meaning, so that it can be scanned again. */
  async function ask(code, items) {
    if (items.length === 1) {
      await open(
        close => (
          <QuantitySheet
            inventoryId={inventoryId}
            itemId={items[0].id}
            close={close}
          />
        ),
        { givesWay: true },
      );
      return false;
    }
    if (items.length > 1) {
      const item = await open(close => (
        <PickItemPanel items={items} note={t('count.pickText')} close={close} />
      ));
      if (item) {
        await dispatch(pickItem(inventoryId, code, item.id));
      }
      return Boolean(item);
    }
    const answer = await open(
      close => (
        <QuickCreatePanel inventoryId={inventoryId} code={code} close={close} />
      ),
      { holdsText: true },
    );
    if (answer?.created) {
      dispatch(signalScan('counted'));
    }
    return Boolean(answer?.linked);
  }

  /** Looks the code up afresh, since an earlier answer may have settled it. */
  async function settle(code) {
    const { change, items } = await dispatch(scanIntoCount(inventoryId, code));
    if (change) {
      dispatch(signalScan('counted'));
    } else if (await ask(code, items)) {
      await settle(code);
    }
  }

  return raw =>
    attempt(async () => {
      const code = cleanCode(raw);
      const { change, items } = await dispatch(
        scanIntoCount(inventoryId, code),
      );
      if (change) {
        dispatch(signalScan('counted'));
      } else {
        dispatch(signalScan(items.length === 1 ? 'found' : 'unknown'));
        await questions.run(() => settle(code));
      }
    });
}
