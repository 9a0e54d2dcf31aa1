import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../../components/display/AppText.js';
import CodeText from '../../components/display/CodeText.js';
import Message from '../../components/feedback/Message.js';
import PagedList from '../../components/lists/PagedList.js';
import Panel from '../../components/overlays/Panel.js';
import Pill from '../../components/controls/Pill.js';
import PillRow from '../../components/controls/PillRow.js';
import SearchField from '../../components/forms/SearchField.js';
import useTask from '../../components/forms/useTask.js';
import { t } from '../../i18n/index.js';
import { useCatalogue } from '../../store/catalogue/items.js';
import { linkBarcode } from '../../store/count/counting.js';
import { GUTTER } from '../../theme/index.js';
import ItemRow from '../common/ItemRow.js';
import NoMatches from '../common/NoMatches.js';

/** Gives an unknown code to an item that the user finds by name. */
export default function LinkItemPanel({ code, onLinked, onBack }) {
  const dispatch = useDispatch();
  const [query, setQuery] = useState('');
  const [replacing, setReplacing] = useState(null);
  const list = useCatalogue(query);
  const task = useTask();
  const { height } = useWindowDimensions();

  const link = item =>
    task.run(async () => {
      await dispatch(linkBarcode(item.id, code));
      onLinked(item);
    });
  const choose = item =>
    item.barcode === null ? link(item) : setReplacing(item);
  const back = () => setReplacing(null);

  if (replacing) {
    return (
      <Panel title={t('link.replaceTitle')} onClose={back}>
        <AppText>{t('link.replaceText', { name: replacing.name })}</AppText>
        <CodeText code={replacing.barcode} kind="strong" />
        <Message text={task.error} />
        <PillRow>
          <Pill look="outlined" title={t('common.cancel')} onPress={back} />
          <Pill
            title={t('link.replace')}
            busy={task.busy}
            onPress={() => link(replacing)}
          />
        </PillRow>
      </Panel>
    );
  }
  return (
    <Panel title={t('link.title')} onClose={onBack} scrolls={false}>
      <SearchField onSearch={setQuery} initial={query} />
      <View style={styles.message}>
        <Message text={task.error} />
      </View>
      <View style={[styles.list, { height: height * 0.6 }]}>
        <PagedList
          list={list}
          renderRow={({ item }) => <ItemRow item={item} onChoose={choose} />}
          empty={<NoMatches />}
        />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: GUTTER },
  list: { flexShrink: 1 },
});
