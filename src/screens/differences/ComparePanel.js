import MenuRow from '../../components/controls/MenuRow.js';
import AppText from '../../components/display/AppText.js';
import { FileDownIcon, XIcon } from '../../components/display/icons.js';
import Panel from '../../components/overlays/Panel.js';
import { t } from '../../i18n/index.js';
import InventoryChoice from '../inventories/InventoryChoice.js';

/** Closes with `{ baselineId }`, which is null to stop comparing, or with `{ fromFile: true }`. */
export default function ComparePanel({ others, baselineId, close }) {
  return (
    <Panel title={t('compare.title')} onClose={close}>
      <AppText kind="note">
        {t(others.length ? 'compare.text' : 'compare.noOthers')}
      </AppText>
      {others.map(other => (
        <InventoryChoice
          key={other.id}
          inventory={other}
          role="radio"
          chosen={other.id === baselineId}
          onPress={() => close({ baselineId: other.id })}
        />
      ))}
      <MenuRow
        icon={FileDownIcon}
        title={t('inventories.fromFile')}
        onPress={() => close({ fromFile: true })}
      />
      {baselineId !== null && (
        <MenuRow
          icon={XIcon}
          title={t('compare.stop')}
          onPress={() => close({ baselineId: null })}
        />
      )}
    </Panel>
  );
}
