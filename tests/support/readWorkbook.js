import ExcelJS from 'exceljs';
import JSZip from 'jszip';
import { SaxesParser } from 'saxes';

/** The XML of each part, by path. Throws on a wrong checksum, or a part that is not well-formed. */
export async function soundParts(bytes) {
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  const parts = {};
  for (const file of zip.file(/./)) {
    parts[file.name] = await file.async('string');
    new SaxesParser({ xmlns: true, fileName: file.name })
      .write(parts[file.name])
      .close();
  }
  return parts;
}

/** An .xlsx file as exceljs sees it. SheetJS is no judge, since it accepts its own broken files. */
export async function loadWorkbook(bytes) {
  await soundParts(bytes);
  return new ExcelJS.Workbook().xlsx.load(bytes);
}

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
