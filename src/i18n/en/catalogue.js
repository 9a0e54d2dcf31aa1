export default {
  catalogue: {
    emptyTitle: 'Your catalogue is empty',
    emptyText: 'Add items one by one, or bring them in from Excel or CSV.',
    addItem: 'Add item',
    importFile: 'Import a file',
    export: 'Export the catalogue',
  },
  item: {
    title: 'Item',
    newTitle: 'New item',
    editTitle: 'Edit item',
    name: 'Name',
    price: 'Price',
    barcode: 'Barcode',
    sku: 'SKU',
    notes: 'Notes',
    scan: {
      barcode: 'Scan the barcode',
      sku: 'Scan the SKU',
    },
    priceShownBack: 'Will be saved as {{price}}',
    showWholeCode: 'Shows or shortens the whole code',
    quantities: 'Quantity in each inventory',
    duplicateTitle: 'Barcode already in use',
    duplicateText:
      '“{{name}}” has the same barcode. If you save, scanning it will ask which item you mean.',
    saveAnyway: 'Save anyway',
    delete: 'Delete item',
    deleteTitle: 'Delete this item?',
    deleteText:
      '“{{name}}” will leave the catalogue. Inventories that counted it keep their lines.',
  },
  photo: {
    label: 'Photo',
    of: 'Photo of {{name}}',
    camera: 'Take a photo',
    gallery: 'Choose from gallery',
    remove: 'Remove photo',
    crop: 'Crop the photo',
    choose: 'Use photo',
  },
  link: {
    title: 'Link to an existing item',
    replaceTitle: 'Replace its barcode?',
    replaceText:
      '“{{name}}” already has this barcode, which will no longer find it:',
    replace: 'Replace',
  },
};
