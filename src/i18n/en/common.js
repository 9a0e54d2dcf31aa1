export default {
  common: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    done: 'Done',
    edit: 'Edit',
    next: 'Next',
    save: 'Save',
    retry: 'Try again',
    loading: 'Loading',
    readFailed: 'This could not be shown',
  },
  tabs: {
    catalogue: 'Catalogue',
    inventories: 'Inventories',
    settings: 'Settings',
  },
  discard: {
    title: 'Discard changes?',
    text: 'What you changed has not been saved.',
    yes: 'Discard',
    no: 'Keep editing',
  },
  errors: {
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
    valueTooLarge:
      'Not saved: the inventory’s value would pass 13 digits. Check the price and quantity.',
    currencyCode: 'Type a three-letter code, such as USD, EUR or CLP.',
    itemGone: 'This item has been deleted.',
    inventoryGone: 'This inventory has been deleted.',
    inventoryClosed: 'This inventory is closed. Reopen it to change the count.',
    fileNotWritten:
      'The file could not be written. Free some space and try again.',
    fileNotRead:
      'The file could not be read. Save a copy on this device and pick that.',
    cameraDenied:
      'Camera access is off. Allow it in the system settings, or choose from the gallery.',
    galleryDenied:
      'Photo access is off. You can still take a photo with the camera.',
    cameraUnavailable:
      'No camera is available. Choose from the gallery instead.',
    photoNotRead: 'That picture could not be read. Try another.',
    unexpected: 'That did not work. Try again.',
  },
};
