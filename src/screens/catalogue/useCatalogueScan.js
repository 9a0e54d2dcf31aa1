import { useRef } from 'react';
import { useDispatch } from 'react-redux';
import AppText from '../../components/display/AppText.js';
import CodeText from '../../components/display/CodeText.js';
import { useOverlay } from '../../components/overlays/Overlays.js';
import Panel from '../../components/overlays/Panel.js';
import Pill from '../../components/controls/Pill.js';
import { t } from '../../i18n/index.js';
import { cleanCode } from '../../rules/codes.js';
import { findItems } from '../../store/catalogue/items.js';
import { signalScan } from '../../store/app/phone.js';
import { layout } from '../../theme/index.js';
import PickItemPanel from '../common/PickItemPanel.js';
import useAttempt from '../common/useAttempt.js';

function UnknownCodePanel({ code, close }) {
  return (
    <Panel title={t('scanner.unknownTitle')} onClose={close}>
      <AppText style={layout.centredText}>{t('scanner.unknownText')}</AppText>
      <CodeText code={code} kind="strong" style={layout.centredText} />
      <Pill title={t('scanner.createWithCode')} onPress={() => close(true)} />
    </Panel>
  );
}

/** Handles a scan in the catalogue: `go(screen, params)` opens its item, or a form for a new one. */
export default function useCatalogueScan(go) {
  const dispatch = useDispatch();
  const attempt = useAttempt();
  const open = useOverlay();
  const closeLast = useRef(null);

  const ask = render =>
    open(close => {
      closeLast.current = close;
      return render(close);
    });

  async function follow(code) {
    const items = await dispatch(findItems(code));
    // A typing scanner can read the next code while the last one's panel is open.
    closeLast.current?.();
    dispatch(signalScan(items.length ? 'found' : 'unknown'));
    if (items.length === 0) {
      if (await ask(close => <UnknownCodePanel code={code} close={close} />)) {
        go('ItemForm', { barcode: code });
      }
      return;
    }
    const item =
      items.length === 1
        ? items[0]
        : await ask(close => (
            <PickItemPanel
              items={items}
              note={t('scanner.pickText')}
              close={close}
            />
          ));
    if (item) {
      go('ItemDetail', { itemId: item.id });
    }
  }

  return raw => raw.trim() && attempt(() => follow(cleanCode(raw)));
}
