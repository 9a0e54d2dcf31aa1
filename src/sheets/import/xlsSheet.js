import { read } from 'xlsx';
import { FIRST_ROWS } from './limits.js';
import { READ_OPTIONS, chooseSheet, orRefuse, rowsOf } from './workbooks.js';
import { checkUndamaged } from './xlsDamage.js';

/**
 * The sheet of items in an .xls file, or null. `content` is the bytes of an old Excel workbook, or
 * the text of the HTML table or Excel 2003 XML that many tills save under that name.
 */
export function xlsSheet(content) {
  const type = typeof content === 'string' ? 'string' : 'array';
  return orRefuse(() => {
    if (type === 'array') {
      checkUndamaged(content);
    }
    // Without `raw`, SheetJS takes an HTML table's codes for numbers and dates.
    const workbook = read(content, { ...READ_OPTIONS, type, raw: true });
    const visible = workbook.SheetNames.filter(
      (_, index) => !workbook.Workbook?.Sheets?.[index]?.Hidden,
    );
    return chooseSheet(
      visible.map(name => {
        const rows = rowsOf(workbook, name);
        return {
          name,
          firstRows: rows.slice(0, FIRST_ROWS),
          filledRows: rows.length,
          readRows: () => rows,
        };
      }),
    );
  });
}
