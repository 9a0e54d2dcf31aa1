import AppText from '../../components/display/AppText.js';
import Table from '../../components/display/Table.js';
import Waiting from '../../components/feedback/Waiting.js';
import { t } from '../../i18n/index.js';
import { useExportPreview } from '../../store/spreadsheets/exporting.js';
import { useMoney } from '../../store/app/workspace.js';
import { counting } from '../../utils/describe.js';
import { formatAmount, formatQuantity } from '../../utils/format.js';

const asText = text => text;
const LOOKS = {
  item: { width: 140, format: asText },
  sku: { width: 92, format: asText },
  barcode: { width: 130, format: asText },
  price: { width: 88, format: formatAmount, numeric: true },
  quantity: { width: 78, format: formatQuantity, numeric: true },
  total: { width: 96, format: formatAmount, numeric: true },
  notes: { width: 140, format: asText },
};

export default function ExportPreview({
  inventoryId,
  columns,
  includeNotCounted,
}) {
  const query = useExportPreview(inventoryId, includeNotCounted);
  const money = useMoney();
  if (columns.length === 0) {
    return <AppText kind="note">{t('export.noColumns')}</AppText>;
  }
  if (!query.data) {
    return <Waiting {...query} />;
  }
  const { rows, rowCount, fileName } = query.data;
  const cells = row =>
    Object.fromEntries(
      columns.map(key => [
        key,
        row[key] === null ? '' : LOOKS[key].format(row[key], money),
      ]),
    );
  return (
    <>
      <Table
        label={t('export.preview')}
        columns={columns.map(key => ({
          key,
          title: t(`columns.${key}`),
          ...LOOKS[key],
        }))}
        rows={rows.map(cells)}
      />
      <AppText kind="note">{`${counting('export.rows', rowCount)} · ${fileName}`}</AppText>
    </>
  );
}
