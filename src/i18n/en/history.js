export default {
  change: {
    add: '{{difference}} · now {{result}}',
    set: 'Set to {{result}} ({{difference}})',
    remove: 'Removed ({{difference}})',
    price: 'Price updated',
    zero: 'Counted as zero',
    link: 'Code {{code}} linked',
    merge: 'Linked {{code}}: {{difference}} · now {{result}}',
    lines_one: '{{number}} line',
    lines_other: '{{number}} lines',
    since: 'Changed on another phone · now {{result}}',
    overtaken: 'Not undone: another phone has changed this since.',
    partlyUndone_one:
      'Undone, but for {{number}} that another phone has changed since.',
    partlyUndone_other:
      'Undone, but for {{number}} that another phone has changed since.',
    undone: 'Undone',
    undoneAs: 'Undone: {{difference}}',
    undoneAs_remove: 'Back in the count',
    undoneAs_price: 'Undone: back to the earlier price',
    undoneAs_zero: 'Undone: not counted again',
    undoneAs_link: 'Undone: code {{code}} is no longer linked',
  },
  history: {
    title: 'History',
    emptyTitle: 'No changes yet',
    emptyText: 'What you count on this device is listed here.',
    undoLast: 'Undo the last change',
  },
};
