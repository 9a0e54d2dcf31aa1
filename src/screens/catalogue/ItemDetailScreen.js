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
import { useItem } from '../../store/catalogue/items.js';
import { usePhotoUri } from '../../store/catalogue/photos.js';
import { useMoney } from '../../store/app/workspace.js';
import { GUTTER } from '../../theme/index.js';
import { formatMoney, formatQuantity } from '../../utils/format.js';
import AbsentPage from '../common/AbsentPage.js';
import Page from '../common/Page.js';

function Labelled({ label, children }) {
  return (
    <View>
      <AppText kind="note">{label}</AppText>
      {children}
    </View>
  );
}

export default function ItemDetailScreen({ navigation, route }) {
  const { itemId } = route.params;
  const query = useItem(itemId);
  const item = query.data;
  const money = useMoney();
  const photoUri = usePhotoUri(item?.photoLocalPath);
  const photoSize = Math.min(useWindowDimensions().width - 2 * GUTTER, 420);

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
          <Labelled label={t('item.price')}>
            <AppText kind="figure">
              {item.price === null
                ? t('count.noPrice')
                : formatMoney(item.price, money)}
            </AppText>
          </Labelled>
          {['barcode', 'sku'].map(field => (
            <Labelled key={field} label={t(`item.${field}`)}>
              <CodeText code={item[field] ?? '—'} selectable />
            </Labelled>
          ))}
          <Labelled label={t('item.notes')}>
            <AppText>{item.notes ?? '—'}</AppText>
          </Labelled>
        </Card>
        <Card title={t('item.quantities')}>
          {item.quantities.map(({ id, name, quantity }) => (
            <Fact
              key={id}
              label={name}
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
