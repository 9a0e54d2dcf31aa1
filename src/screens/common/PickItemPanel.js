import AppText from '../../components/display/AppText.js';
import Panel from '../../components/overlays/Panel.js';
import { t } from '../../i18n/index.js';
import ItemRow from './ItemRow.js';

/** Closes with the item that the user picks among those that share a code. */
export default function PickItemPanel({ items, note, close }) {
  return (
    <Panel title={t('scanner.pickTitle')} onClose={close}>
      <AppText kind="note">{note}</AppText>
      {items.map(item => (
        <ItemRow key={item.id} item={item} onChoose={close} />
      ))}
    </Panel>
  );
}
