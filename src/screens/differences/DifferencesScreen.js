import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import Pill from '../../components/controls/Pill.js';
import {
  CompareIcon,
  ShareIcon,
  UndoIcon,
} from '../../components/display/icons.js';
import EmptyState from '../../components/feedback/EmptyState.js';
import { withdrawUndo } from '../../components/feedback/toasts.js';
import { t } from '../../i18n/index.js';
import { useCanUndo } from '../../store/count/countLists.js';
import { useInventory } from '../../store/inventories/inventories.js';
import AbsentPage from '../common/AbsentPage.js';
import Page from '../common/Page.js';
import useCounting from '../count/useCounting.js';
import useUndo from '../count/useUndo.js';
import DifferenceList from './DifferenceList.js';
import useCompare from './useCompare.js';

function Comparison({ inventory, navigation }) {
  const { id: inventoryId, name } = inventory;
  const compare = useCompare(inventory);
  const { openSheet } = useCounting(inventoryId);
  const undo = useUndo(inventoryId);
  const canUndo = useCanUndo(inventoryId) && inventory.status === 'open';
  useFocusEffect(useCallback(() => withdrawUndo, []));
  const exportIt = () => navigation.navigate('Export', { inventoryId, name });
  return (
    <Page
      title={t('differences.title')}
      actions={[
        {
          icon: UndoIcon,
          label: t('count.undo'),
          disabled: !canUndo,
          onPress: undo,
        },
        { icon: CompareIcon, label: t('compare.title'), onPress: compare },
        { icon: ShareIcon, label: t('export.title'), onPress: exportIt },
      ]}
    >
      {inventory.baselineId ? (
        <DifferenceList inventory={inventory} onRecount={openSheet} />
      ) : (
        <EmptyState
          icon={CompareIcon}
          title={t('differences.noBaselineTitle')}
          text={t('differences.noBaselineText')}
        >
          <Pill title={t('compare.title')} onPress={compare} />
        </EmptyState>
      )}
    </Page>
  );
}

export default function DifferencesScreen({ navigation, route }) {
  const query = useInventory(route.params.inventoryId);
  return query.data ? (
    <Comparison inventory={query.data} navigation={navigation} />
  ) : (
    <AbsentPage
      title={t('differences.title')}
      query={query}
      gone={t('errors.inventoryGone')}
    />
  );
}
