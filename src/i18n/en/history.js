export default {
  change: {
    add: '{{difference}} · now {{result}}',
    set: 'Set to {{result}} ({{difference}})',
    remove: 'Removed ({{difference}})',
    price: 'Price updated',
    undone: 'Undone',
    undoneAs: 'Undone: {{difference}}',
    undoneAs_remove: 'Back in the count',
    undoneAs_price: 'Undone',
  },
  history: {
    title: 'History',
    emptyTitle: 'No changes yet',
    emptyText: 'What you count on this device is listed here.',
    undoLast: 'Undo the last change',
  },
};
