import { itemImporter } from '../../db/spreadsheets/importWrites.js';
import { t } from '../../i18n/index.js';
import { AppError } from '../../rules/AppError.js';
import { listColumns } from '../../sheets/import/columns.js';
import { itemReader } from '../../sheets/import/itemRows.js';
import { detectMapping } from '../../sheets/import/mapping.js';
import { openTable } from '../../sheets/import/openTable.js';
import { letScreenPaint } from '../../sheets/letScreenPaint.js';

const BATCH = 1000;

/**
 * Opens `{ name, size, read }` for the preview and the run, or throws why it is refused.
 * `sheetName` is the workbook's sheet that is read, and `otherSheets` the filled ones that are not.
 */
export async function openImport(file) {
  const table = await openTable(file);
  return {
    fileName: file.name,
    columns: listColumns(table, t),
    mapping: detectMapping(table.headerCells),
    rowCount: table.rowCount,
    sheetName: table.sheetName,
    otherSheets: table.otherSheets,
    table,
  };
}

/** The first rows as they will be stored: `[{ row, item, error }]`. */
export function previewImport({ table }, mapping, { decimals }) {
  const readItems = itemReader(table, mapping, decimals);
  return readItems(table.previewRows).map(({ row, item, error }) => ({
    row,
    item,
    error,
  }));
}

/** Checks the mapping, then gives all the rows and the function that reads some of them. */
export function prepareRows({ table }, mapping, { decimals }) {
  if (!Number.isInteger(mapping.name)) {
    throw new AppError('nameColumnMissing');
  }
  return {
    rows: table.allRows(),
    readItems: itemReader(table, mapping, decimals),
  };
}

async function importBatch(batch, store, summary) {
  const results = await store(batch.flatMap(({ item }) => item ?? []));
  let next = 0;
  for (const read of batch) {
    const { outcome, error } = read.item ? results[next++] : read;
    if (error) {
      summary.errors.push({ row: read.row, ...error });
    } else {
      summary[outcome] += 1;
      summary.rounded += read.rounded && outcome !== 'skipped' ? 1 : 0;
    }
  }
}

/** Stores the file's items in one transaction, so a cancelled or killed import leaves nothing. */
export async function runImport(
  { db, settings },
  source,
  { mapping, duplicateRule },
  { onProgress = () => {}, isCancelled = () => false } = {},
) {
  const report = async fraction => {
    onProgress(fraction);
    await letScreenPaint();
    if (isCancelled()) {
      throw new AppError('importCancelled');
    }
  };
  await report(0);
  const { rows, readItems } = prepareRows(
    source,
    mapping,
    settings.get().money,
  );
  return db.write(async tx => {
    const rowsAreDistinct = source.table.isOwnExport;
    const store = itemImporter(tx, { duplicateRule, rowsAreDistinct });
    const summary = {
      created: 0,
      updated: 0,
      skipped: 0,
      rounded: 0,
      errors: [],
    };
    for (let start = 0; start < rows.length; start += BATCH) {
      const batch = readItems(rows.slice(start, start + BATCH));
      await importBatch(batch, store, summary);
      await report((start + batch.length) / rows.length);
    }
    return summary;
  });
}
