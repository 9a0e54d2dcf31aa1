export default {
  import: {
    title: 'Import',
    title_inventory: 'Inventory from a file',
    pickTitle_inventory: 'A till’s stock, or another phone’s count',
    pickTitle: 'Import from Excel or CSV',
    pickText:
      'Pick an .xlsx, .xls or .csv file with one item in each row. You check the columns before anything is saved.',
    pickText_inventory:
      'Pick an .xlsx, .xls or .csv file with a quantity for each item. It becomes a closed inventory. New items are added to the catalogue, and the others stay as they are.',
    pick: 'Choose a file',
    oneSheet: 'Only the sheet “{{sheet}}” is read, not: {{others}}.',
    mappingText: 'Which column holds each field?',
    noColumn: 'Not in this file',
    noCodes:
      'No barcode or SKU column is chosen, so scanning will find none of the items that this file adds.',
    inventoryName: 'Name of the inventory',
    ruleTitle: 'Items already in the catalogue',
    update: 'Update them',
    skip: 'Skip them',
    preview: 'First rows',
    row: 'Row',
    inColumn: 'column “{{column}}”',
    leftOut: 'Error: see below',
    keptWithout: 'The row is imported without this cell.',
    anotherFile: 'Another file',
    run: 'Import',
    running: 'Importing…',
    stopTitle: 'Stop the import?',
    stopText: 'Nothing from this file will be saved.',
    stop: 'Stop',
    goOn: 'Keep importing',
    finished: 'Import finished',
    created: 'Created',
    created_inventory: 'New items',
    updated_inventory: 'Items given their name',
    lines: 'Lines',
    unchanged: 'Already up to date',
    updated: 'Updated',
    skipped: 'Skipped',
    errors: 'Rows with errors',
    negative: 'Negative, taken as 0',
    noLines: 'No row gave a quantity, so no inventory was made.',
    repeated_one:
      '{{number}} row was the same item as another row, and was joined to it.',
    repeated_other:
      '{{number}} rows were the same items as other rows, and were joined to them.',
    priceless_one:
      '{{number}} price had no number, and was read as a blank cell.',
    priceless_other:
      '{{number}} prices had no number, and were read as blank cells.',
    cut_one: '{{number}} note or name was too long, and was cut.',
    cut_other: '{{number}} notes or names were too long, and were cut.',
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
    fileKind:
      'This is not an .xlsx, .xls or .csv file. Save it as one of those.',
    strayQuote:
      'Row {{row}} has a quotation mark (") that opens a cell and does not close it. Remove it and pick the file again.',
    nameColumnMissing: 'Choose the column that holds the item’s name.',
    quantityColumnMissing: 'Choose the column that holds the quantity.',
    itemColumnMissing: 'Choose a column for the name, the barcode or the SKU.',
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
      'The code {{value}} is in scientific notation and may have lost digits. Export the file again and pick it without saving it in Excel, or format the column as text and type the code again.',
    priceAmbiguous:
      'The price “{{value}}” could be thousands or decimals, because row {{otherRow}} has “{{other}}”. Write all prices the same way.',
    nameShared:
      '{{items}} items have the name “{{value}}”, and nothing in this row tells which one it is.',
    repeatDiffers:
      'Row {{otherRow}} has the same name and barcode at another price, and that row was used.',
    codeWithoutItem:
      'The code “{{value}}” is for an item that is not on the sheet of items.',
    unknownCodeNeedsName: 'No item has this code, and a new item needs a name.',
    packSizeUnknown:
      'This is the code of a pack whose size is not known. Enter it in the item’s codes.',
    stockNotNumber: 'The quantity “{{value}}” is not a number.',
    stockAmbiguous:
      'The quantity “{{value}}” could be thousands or decimals. Write it with no thousands mark, or with a fourth decimal.',
    stockNegative: 'The quantity {{value}} is below zero, and is taken as 0.',
    codeShared:
      '{{items}} items have the code {{value}}, and nothing in this row tells which one it is.',
  },
};
