export default {
  conflicts: {
    title: 'Counted twice',
    open_one: '{{number}} item was counted twice',
    open_other: '{{number}} items were counted twice',
    counts: 'Counted on different phones: {{counts}}',
    countsFrom: 'Counted on from {{share}} on different phones: {{counts}}',
    removed: 'removed',
    addBoth: 'Add both ({{quantity}})',
    addAll: 'Add all ({{quantity}})',
    keep: 'Keep {{quantity}}',
    remove: 'Remove',
    review: 'Settle',
    advice:
      'Add counts of different shelves. Keep one if they are of the same stock.',
    unsettled: 'Until you settle them, only the latest count of each is used.',
    goOn: 'Go on without settling',
    none: 'Nothing left to settle',
  },
  lateChanges: {
    title: 'Changed after closing',
    lines: 'Lines: from {{before}} to {{now}}',
    units: 'Units: from {{before}} to {{now}}',
    value: 'Value: from {{before}} to {{now}}',
    seen: 'Got it',
  },
  change: {
    settle: 'Settled at {{result}}',
    undoneAs_settle: 'Unsettled again',
  },
  syncLog: {
    title: 'Sync log',
    emptyTitle: 'Nothing to report',
    emptyText:
      'When two phones count the same item, both counts are listed here.',
    lostQuantity: 'Counted on two phones: {{lost}}, then {{kept}}.',
    lateCount: 'Arrived after the inventory was closed: {{kept}}.',
    lateCount_inventoryGone:
      'Arrived after the inventory was deleted: {{kept}}.',
    lateCount_priceUpdated:
      'Its price was updated after the inventory was closed.',
    rejected: 'Not synced. {{reason}}',
    removal: 'removal',
  },
  errors: {
    conflictChanged: 'Another count has just arrived. Choose again.',
    serverOutdated:
      'The server needs updating. Changes that it cannot store wait on this phone.',
    serverRestored:
      'The server was restored from a backup. Sync again to bring it up to date.',
    rowInvalid: 'The value of “{{field}}” is not valid.',
  },
};
