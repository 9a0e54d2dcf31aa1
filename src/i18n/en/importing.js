export default {
  import: {
    title: 'Import',
    pickTitle: 'Import from Excel or CSV',
    pickText:
      'Pick an .xlsx or .csv file with one item in each row. You check the columns before anything is saved.',
    pick: 'Choose a file',
    oneSheet: 'Only the sheet “{{sheet}}” is read, not: {{others}}.',
    mappingText: 'Which column holds each field?',
    noColumn: 'Not in this file',
    column: 'Column {{number}}',
    nameColumnRequired: 'Choose the column that holds the names.',
    ruleTitle: 'Items already in the catalogue',
    update: 'Update them',
    skip: 'Skip them',
    preview: 'First rows',
    row: 'Row',
    anotherFile: 'Another file',
    run: 'Import',
    running: 'Importing…',
    finished: 'Import finished',
    created: 'Created',
    updated: 'Updated',
    skipped: 'Skipped',
    errors: 'Rows with errors',
    rounded_one: '{{number}} price was rounded to the decimals in Settings.',
    rounded_other:
      '{{number}} prices were rounded to the decimals in Settings.',
  },
  sheet: {
    unnamedColumn: 'Column {{letter}}',
  },
  errors: {
    fileTooLarge:
      'This file is over {{max}} MB. Split it into smaller files and import each.',
    fileUnpacksTooLarge:
      'This workbook unpacks to over {{max}} MB. Copy the items into a new one, or save them as CSV.',
    tooManyRows:
      'This file has over {{max, number}} rows. Split it into smaller files and import each.',
    fileEmpty: 'This file is empty: it has no rows to import.',
    fileProtected:
      'This workbook is protected by a password. Save a copy without one and pick that.',
    fileDamaged:
      'This file is damaged or incomplete. Save or download it again.',
    fileOldExcel:
      'This is an old Excel file (.xls) or another Office file. Save it as .xlsx or .csv.',
    fileKind: 'This is not an .xlsx or .csv file. Save it as one of those.',
    strayQuote:
      'Row {{row}} has a quotation mark (") that opens a cell and does not close it. Remove it and pick the file again.',
    nameColumnMissing: 'Choose the column that holds the item’s name.',
    importCancelled: 'The import was cancelled. Nothing was changed.',
    rowsSwallowed:
      'A quotation mark (") joins {{lines}} lines into this row, and none of them was imported. Remove it.',
    extraCell:
      '“{{value}}” is beyond the last column. Put quotation marks around any text that holds the separator.',
    splitCell:
      'This row has more cells than the others, so a comma may have split one. Put quotation marks around any value that holds a comma.',
    totalsRow: 'This row looks like a total, not an item.',
    cellError: 'A cell holds the formula error {{value}}.',
    cellNotCalculated:
      'A formula has no saved result. Open the file in a spreadsheet program and save it again.',
    cellIsDate:
      'The spreadsheet turned a price or code into the date {{value}}. Type it again.',
    codeScientific:
      'The code {{value}} is in scientific notation and may have lost digits. Format its column as text and type it again.',
    priceAmbiguous:
      'The price “{{value}}” could be thousands or decimals, because row {{otherRow}} has “{{other}}”. Write all prices the same way.',
    codeShared:
      '{{items}} items have the code {{value}}, and nothing in this row tells which one it is.',
  },
};
