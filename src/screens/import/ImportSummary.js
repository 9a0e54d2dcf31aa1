import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import Card from '../../components/display/Card.js';
import Fact from '../../components/display/Fact.js';
import PagedList from '../../components/lists/PagedList.js';
import LatePill from '../../components/controls/LatePill.js';
import Footer from '../../components/page/Footer.js';
import { t } from '../../i18n/index.js';
import { COUNTED_REMARKS } from '../../store/spreadsheets/importSummary.js';
import { GUTTER, layout } from '../../theme/index.js';
import { counting } from '../../utils/describe.js';
import { formatNumber } from '../../utils/format.js';
import RowProblem from './RowProblem.js';

const renderProblem = ({ item }) => <RowProblem problem={item} />;

function figuresOf({ lines, updated, unchanged }) {
  if (lines !== undefined) {
    return ['lines', 'created', ...(updated ? ['updated'] : [])];
  }
  return ['created', 'updated', ...(unchanged ? ['unchanged'] : []), 'skipped'];
}

export default function ImportSummary({ summary, onDone }) {
  const { errors, negative, lines } = summary;
  const rowsWithErrors = new Set(
    errors.map(({ sheet, row }) => `${sheet} ${row}`),
  ).size;
  const context = lines === undefined ? undefined : 'inventory';
  const header = (
    <View style={styles.header}>
      <Card title={t('import.finished')}>
        {figuresOf(summary).map(figure => (
          <Fact
            key={figure}
            label={t(`import.${figure}`, { context })}
            value={formatNumber(summary[figure])}
          />
        ))}
        <Fact
          label={t('import.errors')}
          value={formatNumber(rowsWithErrors)}
          tone={rowsWithErrors > 0 && 'danger'}
        />
        {negative.length > 0 && (
          <Fact
            label={t('import.negative')}
            value={formatNumber(negative.length)}
          />
        )}
        {lines === 0 && (
          <AppText kind="note" tone="danger">
            {t('import.noLines')}
          </AppText>
        )}
        {['repeated', ...COUNTED_REMARKS]
          .filter(remark => summary[remark] > 0)
          .map(remark => (
            <AppText key={remark} kind="note">
              {counting(`import.${remark}`, summary[remark])}
            </AppText>
          ))}
      </Card>
    </View>
  );
  const rows = [...errors, ...negative].map((problem, place) => ({
    ...problem,
    id: String(place),
  }));
  return (
    <>
      <View style={layout.fill}>
        <PagedList list={{ rows }} header={header} renderRow={renderProblem} />
      </View>
      <Footer>
        <LatePill title={t('common.done')} onPress={onDone} />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: GUTTER, paddingHorizontal: 1 },
});
