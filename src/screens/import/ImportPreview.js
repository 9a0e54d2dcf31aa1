import AppText from '../../components/display/AppText.js';
import Table from '../../components/display/Table.js';
import Waiting from '../../components/feedback/Waiting.js';
import { t } from '../../i18n/index.js';
import { useMoney } from '../../store/app/workspace.js';
import { useImportPreview } from '../../store/spreadsheets/importing.js';
import { formatMoney, formatQuantity } from '../../utils/format.js';
import RowProblem from './RowProblem.js';

export const fieldTitle = key => t([`item.${key}`, `columns.${key}`]);

function cellsOf({ row, item, quantity, moreCodes }, money) {
  if (!item) {
    return { row: String(row), name: t('import.leftOut') };
  }
  const { price, barcode } = item;
  return {
    ...item,
    row: String(row),
    price: price === null ? '' : formatMoney(price, money),
    barcode: moreCodes.length ? `${barcode} +${moreCodes.length}` : barcode,
    quantity: quantity === null ? '' : formatQuantity(quantity),
  };
}

/** The first rows as they will be stored, and what is wrong with any of them. */
export default function ImportPreview({ source, mapping }) {
  const money = useMoney();
  const query = useImportPreview(source, mapping, money.decimals);
  if (!query.data) {
    return <Waiting {...query} />;
  }
  const columns = source.fields
    .filter(({ key }) => mapping[key] !== null)
    .map(({ key, width, isAmount }) => ({
      key,
      title: fieldTitle(key),
      width,
      numeric: isAmount,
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
        rows={query.data.map(row => cellsOf(row, money))}
      />
      {query.data
        .flatMap(row => row.problems)
        .map((problem, place) => (
          <RowProblem key={place} problem={problem} />
        ))}
    </>
  );
}
