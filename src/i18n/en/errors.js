export default {
  nameRequired: 'A name is needed.',
  textTooLong: 'This has {{length}} characters; the most is {{max}}.',
  codeTooLong: 'This code has {{length}} characters; the most is {{max}}.',
  priceNegative: 'The price “{{value}}” is below zero.',
  priceNotNumber: 'The price “{{value}}” is not a number.',
  priceTooLarge: 'The price “{{value}}” has more than {{max}} whole digits.',
  priceDecimals_0:
    'The price “{{value}}” has decimals, but Settings allows none.',
  priceDecimals_1:
    'The price “{{value}}” has more than the 1 decimal that Settings allows.',
  priceDecimals_2: 'The price “{{value}}” has more than 2 decimals.',
  quantityNegative: 'A quantity cannot be below zero.',
  quantityNotNumber: 'Type a number such as 1200, 1.5 or 4×12.',
  quantityDecimals: 'A quantity has at most 3 decimals.',
  quantityTooLarge:
    'A quantity has at most {{max}} whole digits. Was that a barcode?',
  valueTooLarge:
    'Not saved: the inventory’s value would pass 13 digits. Check the price and quantity.',
  currencyCode: 'Type a three-letter code, such as USD, EUR or CLP.',
  itemGone: 'This item has been deleted.',
  inventoryGone: 'This inventory has been deleted.',
  inventoryClosed: 'This inventory is closed. Reopen it to change the count.',
  diskFull: 'Not saved: the storage is full. Free some space and try again.',
  writeFailed: 'Not saved: the change could not be written. Try again.',
  databaseNewer:
    'This data was saved by a newer Stock Count. Update the app to open it.',
  databaseUnreadable:
    'The database could not be opened. Free some storage, restart the device and try again.',
  databaseInUse:
    'Stock Count is open in another tab. Close that tab and try again.',
  fileNotWritten:
    'The file could not be written. Free some space and try again.',
  fileNotRead:
    'The file could not be read. Save a copy on this device and pick that.',
  cameraDenied:
    'Camera access is off. Allow it in the system settings, or choose from the gallery.',
  galleryDenied:
    'Photo access is off. You can still take a photo with the camera.',
  cameraUnavailable: 'No camera is available. Choose from the gallery instead.',
  photoNotRead: 'That picture could not be read. Try another.',
  unexpected: 'That did not work. Try again.',
};
