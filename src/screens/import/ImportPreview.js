import AppText from '../../components/display/AppText.js';
import Table from '../../components/display/Table.js';
import Waiting from '../../components/feedback/Waiting.js';
import { errorText, t } from '../../i18n/index.js';
import { useImportPreview } from '../../store/spreadsheets/importing.js';
import { useMoney } from '../../store/app/workspace.js';
import { formatMoney } from '../../utils/format.js';

const WIDTHS = { name: 160, price: 106, barcode: 130, sku: 92, notes: 160 };

/** The first rows, as they will be stored. */
export default function ImportPreview({ source, mapping }) {
  const money = useMoney();
  const query = useImportPreview(source, mapping, money.decimals);
  if (!query.data) {
    return <Waiting {...query} />;
  }
  const columns = Object.keys(WIDTHS)
    .filter(key => mapping[key] !== null)
    .map(key => ({
      key,
      title: t(`item.${key}`),
      width: WIDTHS[key],
      numeric: key === 'price',
    }));
  const rows = query.data.map(({ row, item, error }) => ({
    ...item,
    row: String(row),
    price: item && item.price !== null ? formatMoney(item.price, money) : '',
    error: error && errorText(error),
  }));
  return (
    <>
      <AppText kind="title" role="heading">
        {t('import.preview')}
      </AppText>
      <Table
        label={t('import.preview')}
        columns={[
          { key: 'row', title: t('import.row'), width: 48 },
          ...columns,
        ]}
        rows={rows}
      />
    </>
  );
}
