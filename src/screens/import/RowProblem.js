import { StyleSheet, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import { t } from '../../i18n/index.js';
import { problemText } from '../../store/spreadsheets/importSummary.js';
import { GUTTER, surfaces } from '../../theme/index.js';

/** What is wrong with a row of the file, under its place there. */
export default function RowProblem({ problem }) {
  const { sheet, row, column, kept } = problem;
  const place = [
    sheet,
    `${t('import.row')} ${row}`,
    column && t('import.inColumn', { column }),
  ];
  return (
    <View accessible style={styles.problem}>
      <AppText kind="strong" tone={kept ? 'warning' : 'danger'}>
        {place.filter(Boolean).join(' · ')}
      </AppText>
      <AppText kind="note">{problemText(problem)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { ...surfaces.lineCard, padding: GUTTER, gap: 2 },
});
