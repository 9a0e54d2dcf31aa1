import ExcelJS from 'exceljs';

/** An .xlsx file as exceljs sees it. SheetJS is no judge, since it accepts its own broken files. */
export const loadWorkbook = bytes => new ExcelJS.Workbook().xlsx.load(bytes);

/** `[{ name, rows }]`, each row an array of plain values with null for a blank. */
export async function readWorkbook(bytes) {
  const { worksheets } = await loadWorkbook(bytes);
  return worksheets.map(sheet => {
    const { name, rowCount, columnCount } = sheet;
    const rows = Array.from({ length: rowCount }, (_, row) =>
      Array.from(
        { length: columnCount },
        (__, column) => sheet.getCell(row + 1, column + 1).value,
      ),
    );
    return { name, rows };
  });
}
