import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Pill from '../../components/controls/Pill.js';
import AppText from '../../components/display/AppText.js';
import Panel from '../../components/overlays/Panel.js';
import ScrollBody from '../../components/page/ScrollBody.js';
import { t } from '../../i18n/index.js';
import { GUTTER } from '../../theme/index.js';
import InventoryChoice from './InventoryChoice.js';

/** Closes with the ids of two or more of `inventories`, in the order they were ticked. */
export default function CombinePickPanel({ inventories, close }) {
  const [ids, setIds] = useState([]);
  const toggle = id =>
    setIds(before =>
      before.includes(id)
        ? before.filter(other => other !== id)
        : [...before, id],
    );
  return (
    <Panel title={t('combine.title')} onClose={close} scrolls={false}>
      <ScrollBody>
        <AppText kind="note">{t('combine.pickText')}</AppText>
        {inventories.map(inventory => (
          <InventoryChoice
            key={inventory.id}
            inventory={inventory}
            role="checkbox"
            chosen={ids.includes(inventory.id)}
            onPress={() => toggle(inventory.id)}
          />
        ))}
      </ScrollBody>
      <Pill
        title={t('common.next')}
        disabled={ids.length < 2}
        onPress={() => close(ids)}
        style={styles.next}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ next: { margin: GUTTER } });
