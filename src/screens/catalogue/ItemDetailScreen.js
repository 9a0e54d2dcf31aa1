import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import Card from '../../components/display/Card.js';
import CodeText from '../../components/display/CodeText.js';
import Fact from '../../components/display/Fact.js';
import Footer from '../../components/page/Footer.js';
import { PencilIcon } from '../../components/display/icons.js';
import Photo from '../../components/display/Photo.js';
import Pill from '../../components/controls/Pill.js';
import ScrollBody from '../../components/page/ScrollBody.js';
import { t } from '../../i18n/index.js';
import { isScalePattern, unitsPerScan } from '../../rules/codeMatching.js';
import { ITEM_FIELDS } from '../../rules/fields.js';
import { fold } from '../../rules/text.js';
import { useItem } from '../../store/catalogue/items.js';
import { usePhotoUri } from '../../store/catalogue/photos.js';
import { useMoney } from '../../store/app/workspace.js';
import { GUTTER } from '../../theme/index.js';
import { counting } from '../../utils/describe.js';
import {
  formatDate,
  formatDateTime,
  formatMoney,
  formatQuantity,
} from '../../utils/format.js';
import AbsentPage from '../common/AbsentPage.js';
import Page from '../common/Page.js';
import useScans from '../common/useScans.js';
import useCatalogueScan from './useCatalogueScan.js';

const FACTS = Object.keys(ITEM_FIELDS).filter(field => field !== 'name');

function Price({ value }) {
  const money = useMoney();
  return (
    <AppText kind="figure">
      {value === null ? t('count.noPrice') : formatMoney(value, money)}
    </AppText>
  );
}
const Code = ({ value }) => <CodeText code={value ?? '—'} selectable />;
const Words = ({ value }) => <AppText>{value ?? '—'}</AppText>;
const SHOWN_AS = { price: Price, barcode: Code, sku: Code };

function ItemFact({ field, value }) {
  const Value = SHOWN_AS[field] ?? Words;
  return (
    <View>
      <AppText kind="note">{t(`item.${field}`)}</AppText>
      <Value value={value} />
    </View>
  );
}

function describePack(entry) {
  if (isScalePattern(entry.code)) {
    return t('pack.scaleLabels');
  }
  const units = unitsPerScan(entry);
  return units ? counting('pack.counts', units) : t('pack.unknown');
}

/** An inventory's name, with as much of its date as tells it from the others of that name. */
function tellApart({ name, createdAt }, inventories) {
  const namesakes = inventories.filter(
    other => fold(other.name) === fold(name),
  );
  const day = formatDate(createdAt);
  const sameDay = namesakes.filter(
    other => formatDate(other.createdAt) === day,
  );
  return namesakes.length > 1
    ? `${name} · ${sameDay.length > 1 ? formatDateTime(createdAt) : day}`
    : name;
}

export default function ItemDetailScreen({ navigation, route }) {
  const { itemId } = route.params;
  const query = useItem(itemId);
  const item = query.data;
  const photoUri = usePhotoUri(item?.photoLocalPath);
  const photoSize = Math.min(useWindowDimensions().width - 2 * GUTTER, 420);
  useScans(useCatalogueScan(navigation.replace));

  if (!item) {
    return (
      <AbsentPage
        title={t('item.title')}
        query={query}
        gone={t('errors.itemGone')}
      />
    );
  }
  return (
    <Page title={t('item.title')}>
      <ScrollBody>
        {photoUri && (
          <View style={styles.photo}>
            <Photo
              uri={photoUri}
              size={photoSize}
              label={t('photo.of', { name: item.name })}
            />
          </View>
        )}
        <Card title={item.name}>
          {FACTS.map(field => (
            <ItemFact key={field} field={field} value={item[field]} />
          ))}
        </Card>
        {item.codes.length > 0 && (
          <Card title={t('item.moreCodes')}>
            {item.codes.map(entry => (
              <View key={entry.code}>
                <AppText kind="note">{describePack(entry)}</AppText>
                <CodeText code={entry.code} selectable />
              </View>
            ))}
          </Card>
        )}
        <Card title={t('item.quantities')}>
          {item.quantities.map(({ quantity, ...inventory }) => (
            <Fact
              key={inventory.id}
              label={tellApart(inventory, item.quantities)}
              value={
                quantity === null
                  ? t('count.notCountedShort')
                  : formatQuantity(quantity)
              }
              tone={quantity === null && 'muted'}
            />
          ))}
          {item.quantities.length === 0 && (
            <AppText kind="note">{t('inventories.emptyTitle')}</AppText>
          )}
        </Card>
      </ScrollBody>
      <Footer>
        <Pill
          icon={PencilIcon}
          title={t('common.edit')}
          onPress={() => navigation.navigate('ItemForm', { itemId })}
        />
      </Footer>
    </Page>
  );
}

const styles = StyleSheet.create({ photo: { alignItems: 'center' } });
