import { CFB } from 'xlsx';
import { AppError } from '../../rules/AppError.js';

// An .xls file has no checksum, and on a damaged one SheetJS can loop until memory runs out, or
// return only the first rows. So its structure is checked first ([MS-CFB] 2.2 to 2.5, [MS-XLS] 2.1.4).

const HEADER = { sectorShift: 30, nextList: 68, moreLists: 72, firstList: 76 };
const FIRST_LIST_LENGTH = 109;
/** More lists of the table's sectors than a file within the size limit has. */
const MOST_LISTS = 8;
const PART_STARTS = [0x009, 0x209, 0x409, 0x809];
const PART_END = 0x00a;

/** The container's table, which gives each sector's next one. */
function nextSectors(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const numberAt = at =>
    at + 4 <= bytes.length ? view.getInt32(at, true) : -1;
  const numbers = (at, length) =>
    Array.from({ length }, (_, i) => numberAt(at + 4 * i));
  const size = bytes[HEADER.sectorShift] === 12 ? 4096 : 512;
  const sector = index => numbers((index + 1) * size, size / 4);

  const table = numbers(HEADER.firstList, FIRST_LIST_LENGTH);
  let list = numberAt(HEADER.nextList);
  for (
    let left = Math.min(numberAt(HEADER.moreLists), MOST_LISTS);
    left > 0 && list >= 0;
    left--
  ) {
    table.push(...sector(list));
    list = table.pop();
  }
  return table.filter(index => index >= 0).flatMap(sector);
}

function checkNoRing(bytes) {
  const next = nextSectors(bytes);
  const reachedFrom = new Map();
  for (const start of next.keys()) {
    let at = start;
    while (at in next && !reachedFrom.has(at)) {
      reachedFrom.set(at, start);
      at = next[at];
    }
    if (reachedFrom.get(at) === start) {
      throw new AppError('fileDamaged');
    }
  }
}

/** Each record gives its length, so the last one of each part is reached only if none is cut. */
function checkRecords(bytes) {
  const wordAt = at => bytes[at] + 256 * bytes[at + 1];
  let open = 0;
  for (
    let at = 0;
    open > 0 || PART_STARTS.includes(wordAt(at));
    at += 4 + wordAt(at + 2)
  ) {
    if (at + 4 > bytes.length) {
      throw new AppError('fileDamaged');
    }
    open += PART_STARTS.includes(wordAt(at)) - (wordAt(at) === PART_END);
  }
}

export function checkUndamaged(bytes) {
  if (bytes[0] === PART_STARTS[0]) {
    checkRecords(bytes);
    return;
  }
  checkNoRing(bytes);
  const container = CFB.read(bytes, { type: 'array' });
  const workbook =
    CFB.find(container, '/Workbook') ?? CFB.find(container, '/Book');
  const { content = [], size = 0 } = workbook ?? {};
  if (content.length < size) {
    throw new AppError('fileDamaged');
  }
  checkRecords(content);
}
