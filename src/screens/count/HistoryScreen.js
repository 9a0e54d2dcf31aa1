import { View } from 'react-native';
import EmptyState from '../../components/feedback/EmptyState.js';
import Footer from '../../components/page/Footer.js';
import { HistoryIcon, UndoIcon } from '../../components/display/icons.js';
import LogEntry from '../../components/lists/LogEntry.js';
import PagedList from '../../components/lists/PagedList.js';
import Pill from '../../components/controls/Pill.js';
import { t } from '../../i18n/index.js';
import { useHistory, useLastChange } from '../../store/count/countLists.js';
import { useInventory } from '../../store/inventories/inventories.js';
import { layout } from '../../theme/index.js';
import { describeChange, nameOf } from '../../utils/describe.js';
import Page from '../common/Page.js';
import useUndo from './useUndo.js';

const renderEntry = ({ item: entry }) => (
  <LogEntry
    title={nameOf(entry)}
    text={describeChange(entry)}
    at={entry.at}
    undone={entry.undone ? t('change.undone') : null}
  />
);

export default function HistoryScreen({ route }) {
  const { inventoryId } = route.params;
  const list = useHistory(inventoryId);
  const isOpen = useInventory(inventoryId).data?.status === 'open';
  const canUndo = Boolean(useLastChange(inventoryId)) && isOpen;
  const undo = useUndo(inventoryId, { quiet: true });
  return (
    <Page title={t('history.title')}>
      <View style={layout.fill}>
        <PagedList
          list={list}
          renderRow={renderEntry}
          empty={
            <EmptyState
              icon={HistoryIcon}
              title={t('history.emptyTitle')}
              text={t('history.emptyText')}
            />
          }
        />
      </View>
      <Footer>
        <Pill
          icon={UndoIcon}
          title={t('history.undoLast')}
          disabled={!canUndo}
          onPress={undo}
        />
      </Footer>
    </Page>
  );
}
