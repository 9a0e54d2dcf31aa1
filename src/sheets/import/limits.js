import { AppError } from '../../rules/AppError.js';

const MB = 1024 * 1024;
const MOST_FILE_MB = 20;
const MOST_UNPACKED_MB = 200;

/** Filled rows under the header. */
const MOST_ROWS = 50000;
/** Columns past this are not offered. */
export const MOST_COLUMNS = 1000;
export const PREVIEW_ROWS = 20;
/** The header is looked for in this many filled rows. */
export const HEADER_SEARCH_ROWS = 30;
/** Enough filled rows for the header and the preview. */
export const FIRST_ROWS = 2 * HEADER_SEARCH_ROWS + PREVIEW_ROWS;

export function checkFileSize(bytes) {
  if (bytes > MOST_FILE_MB * MB) {
    throw new AppError('fileTooLarge', { max: MOST_FILE_MB });
  }
}

export function checkUnpackedSize(bytes) {
  if (bytes > MOST_UNPACKED_MB * MB) {
    throw new AppError('fileUnpacksTooLarge', { max: MOST_UNPACKED_MB });
  }
}

export function checkRowCount(rows) {
  if (rows > MOST_ROWS) {
    throw new AppError('tooManyRows', { max: MOST_ROWS });
  }
}
