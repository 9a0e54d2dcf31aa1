import { sumDifferences } from '../../db/inventories/differences.js';
import { listInventories } from '../../db/inventories/inventoryReads.js';
import {
  readExportRows,
  readExportScope,
  readExtraCodes,
} from '../../db/spreadsheets/exportReads.js';
import { t } from '../../i18n/index.js';
import { AppError } from '../../rules/AppError.js';
import { COLUMNS, compares } from '../../rules/exportColumns.js';
import { chosenColumns, presetFor } from '../../rules/exportPreset.js';
import { fileStem } from '../../sheets/export/names.js';
import { createReporter, splitReporter } from '../../rules/progress.js';
import { writeWorkbook } from '../../sheets/export/writeWorkbook.js';
import { writeArchive } from '../../sheets/export/zips.js';

// A `choice` is `{ inventoryId, preset }`, where a null id is the catalogue. A `watch` is
// `{ onProgress, isCancelled }`; a cancelled export throws `cancelled`.

const XLSX_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const EVERYTHING = {
  order: Object.keys(COLUMNS),
  off: [],
  totalsSheet: true,
  extraCodesSheet: true,
};

async function readTable(tx, { inventoryId, preset }, { decimals }, options) {
  const scope = await readExportScope(tx, {
    inventoryId,
    includeNotCounted: preset.includeNotCounted,
    withDifferences: chosenColumns(preset).some(compares),
    decimals,
  });
  const { inventory, rowCount } = scope;
  const rows = await readExportRows(tx, scope, options);
  const unsynced = t('sheet.unsyncedItem');
  for (const row of rows) {
    row.item ??= unsynced;
  }
  const columns = chosenColumns(presetFor(inventory, preset));
  const title = inventory?.name ?? t('sheet.catalogue');
  const stem = fileStem(title, new Date());
  return { inventory, rows, rowCount, columns, title, stem };
}

async function readTotals(tx, inventory, { decimals }) {
  const { id: inventoryId, baselineId } = inventory;
  const differences =
    baselineId &&
    (await sumDifferences(tx, { inventoryId, baselineId, decimals }));
  return { inventory, differences };
}

/** One `db.read`, so that every sheet comes from one moment. */
function readContent({ db, settings }, choice, report) {
  const { money } = settings.get();
  const { totalsSheet, extraCodesSheet } = choice.preset;
  const [readingRows, readingCodes] = splitReporter(report, [4, 1]);
  return db.read(async tx => {
    const table = await readTable(tx, choice, money, { report: readingRows });
    const content = { ...table, money };
    if (table.inventory && totalsSheet) {
      content.totals = await readTotals(tx, table.inventory, money);
    }
    if (!table.inventory && extraCodesSheet) {
      content.extraCodes = await readExtraCodes(tx, readingCodes);
    }
    return content;
  });
}

async function buildWorkbook(workspace, choice, report) {
  const [reading, writing] = splitReporter(report, [1, 4]);
  const content = await readContent(workspace, choice, reading);
  if (content.columns.length === 0) {
    throw new AppError('noColumns');
  }
  return {
    stem: content.stem,
    bytes: await writeWorkbook(content, t, writing),
  };
}

/** The first rows of the file, its row count and its name. */
export async function previewExport({ db, settings }, choice, limit) {
  const { rows, rowCount, stem } = await db.read(tx =>
    readTable(tx, choice, settings.get().money, { limit }),
  );
  return { rows, rowCount, fileName: `${stem}.xlsx` };
}

export async function buildExport(workspace, choice, watch) {
  const report = createReporter(watch);
  const { stem, bytes } = await buildWorkbook(workspace, choice, report);
  return { name: `${stem}.xlsx`, mimeType: XLSX_TYPE, bytes };
}

/** Sync can delete an inventory after it was listed. */
function noneIfGone(error) {
  if (error.code !== 'inventoryGone') {
    throw error;
  }
  return [];
}

/** A zip of the catalogue and every inventory, each with all that it offers. */
export async function buildArchive(workspace, watch) {
  const files = await workspace.db.read(async tx => {
    const catalogue = await readExportScope(tx, { inventoryId: null });
    return [
      { id: null, lines: catalogue.rowCount },
      ...(await listInventories(tx)),
    ];
  });
  const [building, zipping] = splitReporter(createReporter(watch), [49, 1]);
  const reports = splitReporter(
    building,
    files.map(({ lines }) => lines + 1),
  );
  const workbooks = [];
  for (const { id } of files) {
    const choice = { inventoryId: id, preset: EVERYTHING };
    workbooks.push(
      await buildWorkbook(workspace, choice, reports.shift()).catch(noneIfGone),
    );
  }
  const now = new Date();
  return {
    name: `${fileStem(t('sheet.archive'), now)}.zip`,
    mimeType: 'application/zip',
    bytes: await writeArchive(workbooks.flat(), now, zipping),
  };
}
