import AppText from '../../components/display/AppText.js';
import Table from '../../components/display/Table.js';
import Waiting from '../../components/feedback/Waiting.js';
import { t } from '../../i18n/index.js';
import { COLUMNS } from '../../rules/exportColumns.js';
import { chosenColumns } from '../../rules/exportPreset.js';
import { useMoney } from '../../store/app/workspace.js';
import { useExportPreview } from '../../store/spreadsheets/exporting.js';
import { counting } from '../../utils/describe.js';
import { formatAmount, formatQuantity } from '../../utils/format.js';

const NUMBER_FORMATS = { money: formatAmount, quantity: formatQuantity };

const MOST_CHARACTERS = 19;
const CHARACTER_WIDTH = 8;
const CELL_PADDING = 18;

/** A value is missing, not null, while the rows of a column just switched on are being read. */
function textOf(value, key, money) {
  const format = NUMBER_FORMATS[COLUMNS[key].holds] ?? String;
  return value === null || value === undefined ? '' : format(value, money);
}

function fittedColumn(key, rows) {
  const title = t(`columns.${key}`);
  const longest = Math.max(title.length, ...rows.map(row => row[key].length));
  return {
    key,
    title,
    width: Math.min(longest, MOST_CHARACTERS) * CHARACTER_WIDTH + CELL_PADDING,
    numeric: COLUMNS[key].holds in NUMBER_FORMATS,
  };
}

export default function ExportPreview({ inventoryId, preset }) {
  const query = useExportPreview(inventoryId, preset);
  const money = useMoney();
  const columns = chosenColumns(preset);
  if (columns.length === 0) {
    return <AppText kind="note">{t('export.noColumns')}</AppText>;
  }
  if (!query.data) {
    return <Waiting {...query} />;
  }
  const { rowCount, fileName } = query.data;
  const rows = query.data.rows.map(row =>
    Object.fromEntries(columns.map(key => [key, textOf(row[key], key, money)])),
  );
  return (
    <>
      <Table
        label={t('export.preview')}
        columns={columns.map(key => fittedColumn(key, rows))}
        rows={rows}
      />
      <AppText kind="note">{`${counting('export.rows', rowCount)} · ${fileName}`}</AppText>
    </>
  );
}
