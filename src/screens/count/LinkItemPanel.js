import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import CodeText from '../../components/display/CodeText.js';
import Message from '../../components/feedback/Message.js';
import SearchField from '../../components/forms/SearchField.js';
import useTask from '../../components/forms/useTask.js';
import PagedList from '../../components/lists/PagedList.js';
import Panel from '../../components/overlays/Panel.js';
import { t } from '../../i18n/index.js';
import { useCatalogue } from '../../store/catalogue/items.js';
import { GUTTER } from '../../theme/index.js';
import ItemRow from '../common/ItemRow.js';
import NoMatches from '../common/NoMatches.js';

/** Finds the item that a code belongs to. `offers`, each `{ item, reason }`, come before the rest. */
export default function LinkItemPanel({ code, offers = [], onChoose, onBack }) {
  const [query, setQuery] = useState('');
  const list = useCatalogue(query, { namedOnly: true });
  const task = useTask();
  const { height } = useWindowDimensions();
  const choose = item => task.run(() => onChoose(item));

  const first = query ? [] : offers;
  const rows = [
    ...first.map(({ item, reason }) => ({ ...item, reason })),
    ...list.rows.filter(row => !first.some(({ item }) => item.id === row.id)),
  ];
  const renderRow = ({ item }) => (
    <View style={styles.row}>
      {item.reason && (
        <AppText kind="note" tone="successText">
          {t(`link.because.${item.reason}`)}
        </AppText>
      )}
      <ItemRow item={item} onChoose={choose} />
    </View>
  );
  const header = (
    <View style={styles.code}>
      <AppText kind="note">{t('link.code')}</AppText>
      <CodeText code={code} kind="strong" />
    </View>
  );
  return (
    <Panel title={t('link.title')} onClose={onBack} scrolls={false}>
      <SearchField onSearch={setQuery} />
      <View style={styles.message}>
        <Message text={task.error} />
      </View>
      <View style={[styles.list, { height: height * 0.6 }]}>
        <PagedList
          list={{ ...list, rows }}
          renderRow={renderRow}
          header={header}
          empty={<NoMatches />}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  code: { paddingVertical: GUTTER },
  message: { paddingHorizontal: GUTTER },
  list: { flexShrink: 1 },
  row: { gap: 4 },
});
