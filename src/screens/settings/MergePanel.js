import AppText from '../../components/display/AppText.js';
import Panel from '../../components/overlays/Panel.js';
import Pill from '../../components/controls/Pill.js';
import { t } from '../../i18n/index.js';
import { counting } from '../../utils/describe.js';

/** Closes with 'merge' or 'replace'. `local` counts what replacing would discard. */
export default function MergePanel({ local, close }) {
  // Each number stays on the line of what it counts.
  const discarded = ['items', 'inventories', 'lines'].map(kind =>
    counting(`merge.${kind}`, local[kind]).replace(' ', '\u00a0'),
  );
  return (
    <Panel title={t('merge.title')} onClose={close}>
      <AppText>{t('merge.mergeText')}</AppText>
      <Pill title={t('merge.merge')} onPress={() => close('merge')} />
      <AppText>
        {t('merge.replaceText', { discarded: discarded.join(', ') })}
      </AppText>
      <Pill
        look="danger"
        title={t('merge.replace')}
        onPress={() => close('replace')}
      />
    </Panel>
  );
}
