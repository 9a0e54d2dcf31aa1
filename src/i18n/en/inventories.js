export default {
  inventories: {
    emptyTitle: 'No inventories yet',
    emptyText: 'Start one for each warehouse, branch or date that you count.',
    new: 'New inventory',
    nameExample: 'Back room, January',
    location: 'Location (optional)',
    start: 'Start counting',
    status: 'Status',
    open: 'Open',
    closed: 'Closed',
    lines: 'Lines',
    lines_one: '{{number}} line',
    lines_other: '{{number}} lines',
    fromFile: 'New inventory from a file',
    date: 'Date',
    progress: '{{counted}} of {{all}} items counted',
    rename: 'Rename',
    delete: 'Delete inventory',
    deleteTitle: 'Delete this inventory?',
    deleteCompared:
      '“{{name}}” is compared with it, and will lose its differences.',
    deleteText:
      '“{{name}}” and all its counts will be deleted. This cannot be undone.',
  },
  count: {
    closeTitle: 'Close this inventory?',
    closeText: 'It becomes read-only until you reopen it.',
    keepCounting: 'Keep counting',
    closeAllCounted: 'Every item is counted.',
    closeNotCounted_one: '{{number}} item is not counted.',
    closeNotCounted_other: '{{number}} items are not counted.',
    closeUnnamed_one: '{{number}} item has no name.',
    closeUnnamed_other: '{{number}} items have no name.',
    closeUnpriced_one: '{{number}} line has no price.',
    closeUnpriced_other: '{{number}} lines have no price.',
  },
  compare: {
    title: 'Compare with',
    text: 'Choose the inventory that holds what you expect to find. Its numbers stay hidden while you count.',
    noOthers:
      'There is no other inventory yet. Bring in your till’s stock from a file, then choose it here.',
    stop: 'Stop comparing',
  },
  differences: {
    title: 'Differences',
    from: 'Differences from “{{name}}”',
    between: '“{{name}}” compared with “{{baselineName}}”',
    column: 'Difference',
    groups: {
      all: 'All',
      short: 'Short',
      over: 'Over',
      notCounted: 'Not counted',
      matching: 'As expected',
    },
    net: 'Net difference',
    counted: 'Counted {{quantity}}',
    expected: 'Expected {{quantity}}',
    recount: 'Counts this item again',
    unpriced_one: '{{number}} product with no price is not in these values.',
    unpriced_other:
      '{{number}} products with no price are not in these values.',
    notCounted_one:
      '{{number}} expected item is not counted, and is not in these sums.',
    notCounted_other:
      '{{number}} expected items are not counted, and are not in these sums.',
    empty: {
      all: 'Nothing to compare yet',
      short: 'Nothing counted is short',
      over: 'Nothing is over',
      notCounted: 'Every expected item is counted',
    },
    noBaselineTitle: 'Not compared with anything',
    noBaselineText: 'Choose the inventory that holds what you expect to find.',
  },
  zeroRest: {
    title: 'Count the rest as zero',
    question: 'Count the rest as zero?',
    text_one:
      '{{number}} item that is not counted will be counted as 0. Undo takes it back.',
    text_other:
      '{{number}} items that are not counted will be counted as 0. One Undo takes them all back.',
    expected_one: '{{number}} expected item will then be short.',
    expected_other: '{{number}} expected items will then be short.',
    yes: 'Count as zero',
    done_one: '{{number}} item counted as zero',
    done_other: '{{number}} items counted as zero',
  },
  combine: {
    title: 'Combine inventories',
    pickText: 'Choose two or more. A new inventory will hold their sums.',
    text: 'A new inventory will hold the sums of {{names}}. The originals stay as they are.',
    name: 'Combined',
    inSeveral: 'Items counted in more than one',
    pricesDiffer_one:
      '{{number}} item was counted at different prices. The latest price stays.',
    pricesDiffer_other:
      '{{number}} items were counted at different prices. The latest price of each stays.',
    yes: 'Combine',
  },
  errors: {
    combinedTooLarge:
      'Not combined: the quantities of “{{name}}” add up to more than {{max}} whole digits.',
  },
};
