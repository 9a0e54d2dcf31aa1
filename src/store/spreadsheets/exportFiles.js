import { readExport } from '../../db/spreadsheets/exportReads.js';
import { listInventories } from '../../db/inventories/inventoryReads.js';
import { t } from '../../i18n/index.js';
import { AppError } from '../../rules/AppError.js';
import { EXPORT_COLUMNS, chosenColumns } from '../../rules/exportPreset.js';
import { fileStem } from '../../sheets/export/names.js';
import {
  writeArchive,
  writeSmallWorkbook,
} from '../../sheets/export/writeArchive.js';
import { writeWorkbook } from '../../sheets/export/writeWorkbook.js';
import { letScreenPaint } from '../../sheets/letScreenPaint.js';

const XLSX_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

async function readContent({ db, settings }, choice, limit) {
  const { money } = settings.get();
  const { inventory, rows, rowCount } = await db.read(tx =>
    readExport(tx, { ...choice, decimals: money.decimals }, limit),
  );
  const unsynced = t('sheet.unsyncedItem');
  for (const row of rows) {
    row.item ??= unsynced;
  }
  const title = inventory?.name ?? t('sheet.catalogue');
  const stem = fileStem(title, new Date());
  return { inventory, rows, rowCount, money, title, stem };
}

/** The first rows of the file, its row count and its name. A null `inventoryId` is the catalogue. */
export async function previewExport(workspace, choice, limit) {
  const { rows, rowCount, stem } = await readContent(workspace, choice, limit);
  return { rows, rowCount, fileName: `${stem}.xlsx` };
}

export async function buildExport(workspace, { inventoryId, preset }) {
  const columns = chosenColumns(preset);
  if (!columns.length) {
    throw new AppError('noColumns');
  }
  const content = await readContent(workspace, {
    inventoryId,
    includeNotCounted: preset.includeNotCounted,
  });
  await letScreenPaint();
  const totalsOf = preset.totalsSheet ? content.inventory : null;
  return {
    name: `${content.stem}.xlsx`,
    mimeType: XLSX_TYPE,
    bytes: writeWorkbook({ ...content, columns, totalsOf }, t),
  };
}

/** The workbook for the zip, or none if sync has deleted the inventory since it was listed. */
async function archivedWorkbooks(workspace, inventoryId) {
  try {
    const content = await readContent(workspace, { inventoryId });
    const bytes = await writeSmallWorkbook(
      { ...content, columns: EXPORT_COLUMNS, totalsOf: content.inventory },
      t,
    );
    return [{ stem: content.stem, bytes }];
  } catch (error) {
    if (error.code === 'inventoryGone') {
      return [];
    }
    throw error;
  }
}

/** A zip of the catalogue and every inventory, with all columns. */
export async function buildArchive(workspace, onProgress = () => {}) {
  const catalogue = await readContent(workspace, { inventoryId: null }, 0);
  const inventories = await workspace.db.read(listInventories);
  const files = [{ id: null, lines: catalogue.rowCount }, ...inventories];
  const work = files.reduce((sum, file) => sum + file.lines + 1, 0);
  const workbooks = [];
  let done = 0;
  for (const { id, lines } of files) {
    onProgress(done / work);
    await letScreenPaint();
    workbooks.push(...(await archivedWorkbooks(workspace, id)));
    done += lines + 1;
  }
  const now = new Date();
  const bytes = await writeArchive(workbooks, now);
  onProgress(1);
  return {
    name: `${fileStem(t('sheet.archive'), now)}.zip`,
    mimeType: 'application/zip',
    bytes,
  };
}
