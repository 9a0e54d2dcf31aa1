// Reads a file as the app's import does, and prints its items and row errors as JSON:
// `npm run --silent read-file -- FILE`. Prices are in hundredths; duplicates are not merged.
import { readFile, stat } from 'node:fs/promises';
import { basename, resolve } from 'node:path';
import { errorText } from '../src/i18n/index.js';
import { AppError } from '../src/rules/AppError.js';
import {
  openImport,
  prepareRows,
} from '../src/store/spreadsheets/importFiles.js';
import {
  problemText,
  problemsOf,
} from '../src/store/spreadsheets/importSummary.js';

async function readItemsAt(path) {
  const source = await openImport({
    name: basename(path),
    size: (await stat(path)).size,
    read: () => readFile(path),
  });
  if (source.mapping.name === null) {
    const headers = source.columns.map(column => column.header).join(', ');
    throw new Error(
      `No one column is clearly the item’s name among: ${headers}`,
    );
  }
  if (source.otherSheets.length) {
    console.warn(
      `Read “${source.sheetName}”, not: ${source.otherSheets.join(', ')}`,
    );
  }
  const { rows, readItems } = prepareRows(source, source.mapping, {
    decimals: 2,
  });
  const read = readItems(rows);
  return {
    items: read.flatMap(({ item }) => item ?? []),
    errors: read.flatMap(problemsOf).map(problem => ({
      row: problem.row,
      column: problem.column,
      reason: problemText(problem),
    })),
  };
}

const [path, ...others] = process.argv.slice(2);
if (!path || others.length) {
  console.error('Usage: npm run --silent read-file -- FILE');
  process.exitCode = 2;
} else {
  try {
    // npm runs scripts from the project's root, wherever it was called.
    const result = await readItemsAt(resolve(process.env.INIT_CWD ?? '', path));
    console.log(JSON.stringify(result, null, 2));
  } catch (error) {
    console.error(error instanceof AppError ? errorText(error) : error.message);
    process.exitCode = 1;
  }
}
