import {
  addToQuantity,
  historyEntryOf,
  setQuantity,
  undoCount,
} from './countEdits.js';
import { originOf } from './countOrigins.js';
import { blankRecord, changedFields, editRecord } from './edits.js';
import { atTimeZero } from './stamps.js';

const at = (time, deviceId = 'a') => ({ deviceId, now: () => time });
const NO_LINE = blankRecord({ quantity: 0 });

test('an edit stamps only its fields, and those that go with them', () => {
  const made = editRecord(
    'inventories',
    blankRecord({}),
    { name: 'Sala' },
    atTimeZero(at(5)),
  );
  expect(
    editRecord('inventories', made, { closedAt: 7 }, at(7)).stamps,
  ).toEqual({
    name: '000000000000000.a',
    status: '000000000000007.a',
  });
});

test('a record is dated by the clock, even while stamps run ahead of it', () => {
  const clock = { ...at(5), stampLead: 100 };
  expect(
    editRecord('items', blankRecord({}), { name: 'Té' }, clock),
  ).toMatchObject({ createdAt: 5, updatedAt: 105 });
});

test('only values that differ are changes, structures by their content', () => {
  const record = { a: 1, b: '2', list: [{ n: 1 }] };
  expect(
    changedFields(record, { a: 1, list: [{ n: 1 }], absent: null }),
  ).toBeNull();
  const changes = { a: null, b: 2, list: [{ n: 2 }] };
  expect(changedFields(record, changes)).toEqual(changes);
});

test('a line takes its price when it is first counted, or counted again after a removal', () => {
  const counted = {
    ...setQuantity(NO_LINE, 1, 100, at(1)),
    declinedPrice: 150,
  };
  expect(addToQuantity(counted, 1, 200, at(2))).toMatchObject({
    unitPriceSnapshot: 100,
    declinedPrice: 150,
  });
  const removed = setQuantity(counted, null, null, at(2));
  expect(addToQuantity(removed, 1, 200, at(3))).toMatchObject({
    unitPriceSnapshot: 200,
    declinedPrice: null,
  });
  expect(
    undoCount(removed, historyEntryOf('remove', counted, removed), at(3)),
  ).toMatchObject({ quantity: 1, unitPriceSnapshot: 100 });
});

test('what a count says of its origin grows with the phones, not with the scans', () => {
  let line = NO_LINE;
  for (let time = 1; time <= 100; time++) {
    line = addToQuantity(line, 1, null, at(time * 10, time % 2 ? 'a' : 'b'));
  }
  expect(line.origin).toEqual({
    id: 'b:1000',
    seen: ['a:990'],
    addsTo: [
      { first: 'b:20', last: 'b:980', adds: 49 },
      { first: 'a:10', last: 'a:990', adds: 50 },
    ],
  });
  for (let times = 0; times < 5; times++) {
    const added = addToQuantity(line, 1, null, at(0));
    line = undoCount(added, historyEntryOf('add', line, added), at(0));
  }
  expect(line.origin.undoes).toHaveLength(2);
});

test('a count from before there were ids takes one from its stamp', () => {
  expect(originOf({ stamps: { quantity: '000000000000007.a' } })).toEqual({
    id: 'a:7',
  });
});

test.each([
  [
    5,
    { kind: 'add', result: 5, difference: 2, wasCounted: 1 },
    { quantity: 3 },
  ],
  [
    5,
    { kind: 'set', result: 5, difference: 5, wasCounted: 0 },
    { deletedAt: 9 },
  ],
  [
    null,
    { kind: 'remove', result: 0, difference: -4, wasCounted: 1 },
    { quantity: 4 },
  ],
  [8, { kind: 'set', result: 5, difference: 5, wasCounted: 0 }, null],
  [0, { kind: 'remove', result: 0, difference: -4, wasCounted: 1 }, null],
])(
  'on a line of %s, undoing the id-less entry %j gives %j',
  (quantity, entry, undone) => {
    const line = setQuantity(NO_LINE, quantity, null, at(1));
    expect([undoCount(line, { ...entry, details: null }, at(9))]).toMatchObject(
      [undone],
    );
  },
);
