import { readEntries } from '../../db/spreadsheets/importReads.js';
import {
  importInventory,
  importItems,
} from '../../db/spreadsheets/importWrites.js';
import { t } from '../../i18n/index.js';
import { AppError } from '../../rules/AppError.js';
import { matchRows } from '../../rules/duplicates/matchRows.js';
import { createReporter } from '../../rules/progress.js';
import { mappingOf } from '../../sheets/import/barcodeColumns.js';
import { withSheetCodes } from '../../sheets/import/codeSheet.js';
import { listColumns } from '../../sheets/import/columns.js';
import { IMPORT_FIELDS } from '../../sheets/import/fields.js';
import { itemReader } from '../../sheets/import/itemRows.js';
import { PREVIEW_ROWS } from '../../sheets/import/limits.js';
import { openTable } from '../../sheets/import/openTable.js';
import { withVariantNames } from '../../sheets/import/variants.js';
import { problemsOf, summarise } from './importSummary.js';

const BATCH = 1000;

/**
 * Opens `{ name, size, read }` for the preview and the run, or throws why it is refused. With
 * `asInventory`, its quantities become a closed inventory. `sheetName` is the workbook's sheet that
 * is read, and `otherSheets` the filled ones that are not.
 */
export async function openImport(file, { asInventory = false } = {}) {
  const table = await openTable(file);
  const { quantity, ...itemMapping } = mappingOf(table);
  const mapping = asInventory ? { ...itemMapping, quantity } : itemMapping;
  return {
    fileName: file.name,
    asInventory,
    fields: Object.keys(mapping).map(key => ({ key, ...IMPORT_FIELDS[key] })),
    columns: listColumns(table, t),
    mapping,
    rowCount: table.rowCount,
    sheetName: table.sheetName,
    otherSheets: table.otherSheets,
    table,
  };
}

/** The first rows as they will be stored, each with its `problems`. */
export function previewImport({ table }, mapping, { decimals }) {
  const rows = withVariantNames(table.firstRows, table.headerCells, mapping);
  const readItems = itemReader(table, mapping, decimals);
  return readItems(rows.slice(0, PREVIEW_ROWS)).map(row => ({
    ...row,
    problems: problemsOf(row),
  }));
}

/** The error code for a mapping that lacks a column that is needed, or null. */
export function mappingFault({ name, barcode, sku, quantity }) {
  if (quantity === undefined) {
    return name === null ? 'nameColumnMissing' : null;
  }
  if (quantity === null) {
    return 'quantityColumnMissing';
  }
  return (name ?? barcode ?? sku) === null ? 'itemColumnMissing' : null;
}

/** Checks the mapping, then gives all the rows and the function that reads some of them. */
export function prepareRows({ table }, mapping, { decimals }) {
  if (mappingFault(mapping)) {
    throw new AppError(mappingFault(mapping));
  }
  const rows = withSheetCodes(table.allRows(), table);
  return {
    rows: withVariantNames(rows, table.headerCells, mapping),
    readItems: itemReader(table, mapping, decimals),
  };
}

/** Stores the file in one transaction, so a cancelled or killed import leaves nothing. */
export async function runImport(
  { db, settings },
  source,
  { mapping, duplicateRule, inventoryName },
  { onProgress, isCancelled = () => false } = {},
) {
  const { table, asInventory } = source;
  const show = createReporter({ onProgress });
  const report = async fraction => {
    await show(fraction, { mustPaint: fraction === 0 || fraction === 1 });
    if (await isCancelled()) {
      throw new AppError('importCancelled');
    }
  };
  /** Makes the function that works through a list in batches, as this stretch of the progress bar. */
  const stretch = (from, to) => async (list, work) => {
    for (let start = 0; start < list.length; start += BATCH) {
      await work(list.slice(start, start + BATCH));
      await report(
        Math.min(to, from + ((to - from) * (start + BATCH)) / list.length),
      );
    }
  };

  await report(0);
  const prepared = prepareRows(source, mapping, settings.get().money);
  const rows = [];
  await stretch(0, 0.25)(prepared.rows, batch =>
    rows.push(...prepared.readItems(batch)),
  );
  return db.write(async tx => {
    const entries = await readEntries(tx, rows, stretch(0.25, 0.4));
    matchRows(entries.rows, entries.items, {
      isStock: asInventory,
      rowsAreDistinct: table.isOwnExport,
    });
    if (!asInventory) {
      await importItems(tx, entries, duplicateRule, stretch(0.4, 1));
      return summarise({ table, mapping }, rows, entries.rows);
    }
    await importItems(tx, entries, 'keep', stretch(0.4, 0.6));
    const lines = await importInventory(
      tx,
      inventoryName,
      entries.rows,
      stretch(0.6, 1),
    );
    return { ...summarise({ table, mapping }, rows, entries.rows), lines };
  });
}
