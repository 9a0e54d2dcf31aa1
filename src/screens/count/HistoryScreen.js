import { View } from 'react-native';
import EmptyState from '../../components/feedback/EmptyState.js';
import { showToast } from '../../components/feedback/toasts.js';
import Footer from '../../components/page/Footer.js';
import { HistoryIcon, UndoIcon } from '../../components/display/icons.js';
import LogEntry from '../../components/lists/LogEntry.js';
import PagedList from '../../components/lists/PagedList.js';
import Pill from '../../components/controls/Pill.js';
import { t } from '../../i18n/index.js';
import {
  OVERTAKEN,
  useCanUndo,
  useHistory,
} from '../../store/count/countLists.js';
import { useInventory } from '../../store/inventories/inventories.js';
import { layout } from '../../theme/index.js';
import { describeChange, subjectOfChange } from '../../utils/describe.js';
import Page from '../common/Page.js';
import useCounting from './useCounting.js';
import useUndo from './useUndo.js';

function renderEntry({ item: entry }) {
  const stands = entry.undone === OVERTAKEN;
  const text = [describeChange(entry), stands && t('change.overtaken')];
  return (
    <LogEntry
      title={subjectOfChange(entry)}
      text={text.filter(Boolean).join('\n')}
      at={entry.at}
      undone={entry.undone && !stands ? t('change.undone') : null}
    />
  );
}

// The list itself shows what was undone.
const showIfNotAll = (card, entry) => entry.overtaken > 0 && showToast(card);

export default function HistoryScreen({ route }) {
  const { inventoryId } = route.params;
  const list = useHistory(inventoryId);
  const isOpen = useInventory(inventoryId).data?.status === 'open';
  const canUndo = useCanUndo(inventoryId) && isOpen;
  const undo = useUndo(inventoryId, showIfNotAll);
  useCounting(inventoryId);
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
