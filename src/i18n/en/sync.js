export default {
  count: {
    otherDevice: 'Counted on two devices. Not kept: {{quantity}}',
    dismiss: 'Dismiss',
  },
  syncLog: {
    title: 'Sync log',
    emptyTitle: 'Nothing to report',
    emptyText:
      'When two devices count the same item, the count that lost is listed here.',
    lostQuantity: 'Counted on two devices. Kept: {{kept}}. Not kept: {{lost}}.',
    lateCount: 'Arrived after the inventory was closed: {{kept}}.',
    rejected: 'Not synced. {{reason}}',
    removal: 'removal',
  },
  accountNotes: {
    lateForDeleted: 'Arrived after the inventory was deleted: {{kept}}.',
  },
  errors: {
    serverRestored:
      'The server was restored from a backup. Sync again to bring it up to date.',
    rowInvalid: 'The value of “{{field}}” is not valid.',
  },
};
