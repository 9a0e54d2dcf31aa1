import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import Card from '../../components/display/Card.js';
import Fact from '../../components/display/Fact.js';
import Footer from '../../components/page/Footer.js';
import PagedList from '../../components/lists/PagedList.js';
import Pill from '../../components/controls/Pill.js';
import { errorText, t } from '../../i18n/index.js';
import { GUTTER, layout, surfaces } from '../../theme/index.js';
import { counting } from '../../utils/describe.js';
import { formatNumber } from '../../utils/format.js';

const renderError = ({ item: error }) => (
  <View accessible style={styles.error}>
    <AppText kind="strong">{`${t('import.row')} ${error.row}`}</AppText>
    <AppText kind="note" numberOfLines={6}>
      {errorText(error)}
    </AppText>
  </View>
);

export default function ImportSummary({ summary, onDone }) {
  const { errors, rounded } = summary;
  const header = (
    <View style={styles.header}>
      <Card title={t('import.finished')}>
        {['created', 'updated', 'skipped'].map(outcome => (
          <Fact
            key={outcome}
            label={t(`import.${outcome}`)}
            value={formatNumber(summary[outcome])}
          />
        ))}
        <Fact
          label={t('import.errors')}
          value={formatNumber(errors.length)}
          tone={errors.length > 0 && 'danger'}
        />
        {rounded > 0 && (
          <AppText kind="note">{counting('import.rounded', rounded)}</AppText>
        )}
      </Card>
    </View>
  );
  return (
    <>
      <View style={layout.fill}>
        <PagedList
          list={{
            rows: errors.map((error, place) => ({
              ...error,
              id: String(place),
            })),
          }}
          header={header}
          renderRow={renderError}
        />
      </View>
      <Footer>
        <Pill title={t('common.done')} onPress={onDone} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: GUTTER, paddingHorizontal: 1 },
  error: { ...surfaces.lineCard, padding: GUTTER, gap: 2 },
});
