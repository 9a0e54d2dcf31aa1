import { useCallback, useState } from 'react';
import { View } from 'react-native';
import EmptyState from '../../components/feedback/EmptyState.js';
import {
  FileDownIcon,
  PackageIcon,
  ShareIcon,
} from '../../components/display/icons.js';
import PagedList from '../../components/lists/PagedList.js';
import Pill from '../../components/controls/Pill.js';
import RoundButton, {
  ROUND_BUTTON_SPACE,
} from '../../components/controls/RoundButton.js';
import SearchField from '../../components/forms/SearchField.js';
import { t } from '../../i18n/index.js';
import { useCatalogue } from '../../store/catalogue/items.js';
import { layout } from '../../theme/index.js';
import ItemRow from '../common/ItemRow.js';
import NoMatches from '../common/NoMatches.js';
import Page from '../common/Page.js';
import useScans from '../common/useScans.js';
import useCatalogueScan from './useCatalogueScan.js';

export default function CatalogueScreen({ navigation }) {
  const [query, setQuery] = useState('');
  const list = useCatalogue(query);
  useScans(useCatalogueScan(navigation.navigate));
  const isBlank = !query && list.rows.length === 0;

  const addItem = () => navigation.navigate('ItemForm', {});
  const importFile = () => navigation.navigate('Import');
  const openItem = useCallback(
    item => navigation.navigate('ItemDetail', { itemId: item.id }),
    [navigation],
  );
  const renderRow = useCallback(
    ({ item }) => <ItemRow item={item} onChoose={openItem} />,
    [openItem],
  );

  const actions = [
    { icon: FileDownIcon, label: t('import.title'), onPress: importFile },
    {
      icon: ShareIcon,
      label: t('catalogue.export'),
      onPress: () =>
        navigation.navigate('Export', {
          inventoryId: null,
          name: t('tabs.catalogue'),
        }),
    },
  ];
  const firstSteps = (
    <EmptyState
      icon={PackageIcon}
      title={t('catalogue.emptyTitle')}
      text={t('catalogue.emptyText')}
    >
      <Pill title={t('catalogue.addItem')} onPress={addItem} />
      <Pill
        look="outlined"
        title={t('catalogue.importFile')}
        onPress={importFile}
      />
    </EmptyState>
  );

  return (
    <Page isTab title={t('tabs.catalogue')} actions={actions}>
      <SearchField
        onSearch={setQuery}
        onScan={() => navigation.navigate('CatalogueScanner')}
      />
      <View style={layout.fill}>
        <PagedList
          list={list}
          renderRow={renderRow}
          empty={query ? <NoMatches /> : firstSteps}
          bottomSpace={ROUND_BUTTON_SPACE}
        />
        {!isBlank && (
          <RoundButton label={t('catalogue.addItem')} onPress={addItem} />
        )}
      </View>
    </Page>
  );
}
