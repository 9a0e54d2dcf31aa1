export default {
  search: {
    label: 'Search',
    placeholder: 'Name, barcode or SKU',
    clear: 'Clear the search',
    scan: 'Scan a code',
    noneTitle: 'Nothing matches',
    noneText: 'Try fewer words, or scan the item.',
  },
  scanner: {
    findTitle: 'Find an item',
    typeCode: 'Type a code',
    codeField: 'Barcode or SKU',
    nextCode: 'Next code',
    useCode: 'Use this code',
    unknownTitle: 'Unknown code',
    unknownText: 'No item has this barcode or SKU.',
    createWithCode: 'Create item with this code',
    pickTitle: 'Which item is it?',
    pickText: 'These items share the code.',
  },
};
