import { useState } from 'react';
import { useDispatch } from 'react-redux';
import Pill from '../../components/controls/Pill.js';
import AppText from '../../components/display/AppText.js';
import Panel from '../../components/overlays/Panel.js';
import { t } from '../../i18n/index.js';
import { unitsPerScan } from '../../rules/codeMatching.js';
import { mayHoldLinked } from '../../rules/linking.js';
import { linkToItem } from '../../store/catalogue/unnamed.js';
import { formatNumber, formatQuantity } from '../../utils/format.js';
import PackSizePanel from '../catalogue/PackSizePanel.js';
import LinkItemPanel from '../count/LinkItemPanel.js';

/** Only the counters know whether the other phone counted on from the linked quantity, or afresh. */
function LinkedBeforePanel({ row, onAnswer, onClose }) {
  const amounts = {
    quantity: formatQuantity(row.quantity),
    linked: formatQuantity(row.linkedQuantity),
    rest: formatQuantity(row.quantity - row.linkedQuantity),
  };
  return (
    <Panel title={t('unnamed.includesTitle', amounts)} onClose={onClose}>
      <AppText>{t('unnamed.linkedBefore', amounts)}</AppText>
      <Pill
        title={t('unnamed.addRest', amounts)}
        onPress={() => onAnswer(row.linkedQuantity)}
      />
      <Pill
        look="outlined"
        title={t('unnamed.addAll', amounts)}
        onPress={() => onAnswer(0)}
      />
    </Panel>
  );
}

/** Asks which item and how many to a pack, then links. Closes with the item's name and the change. */
export default function LinkSteps({ inventoryId, row, offers, close }) {
  const dispatch = useDispatch();
  const [alreadyLinked, setAlreadyLinked] = useState(
    mayHoldLinked(row) ? null : 0,
  );
  const [item, setItem] = useState(null);

  if (alreadyLinked === null) {
    return (
      <LinkedBeforePanel
        row={row}
        onAnswer={setAlreadyLinked}
        onClose={close}
      />
    );
  }
  if (!item) {
    return (
      <LinkItemPanel
        code={row.barcode}
        offers={offers}
        onChoose={setItem}
        onBack={close}
      />
    );
  }

  const offer = offers.find(each => each.item.id === item.id);
  const code = offer?.code ?? row.barcode;
  const quantity = row.quantity - alreadyLinked;
  const describe = packSize =>
    t('unnamed.adds', {
      quantity: formatQuantity(quantity),
      packSize: formatNumber(packSize),
      units: formatQuantity(quantity * packSize),
    });
  async function finish(packSize) {
    const link = { itemId: item.id, code, packSize, alreadyLinked };
    const change = await dispatch(linkToItem(inventoryId, row.id, link));
    close({ name: item.name, change });
  }
  return (
    <PackSizePanel
      item={item}
      code={row.barcode}
      initial={offer?.reason === 'same' ? unitsPerScan(offer) : null}
      describe={describe}
      onAnswer={finish}
      onClose={() => setItem(null)}
    />
  );
}
