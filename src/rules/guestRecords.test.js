import { takeIn, withoutMoney } from './guestRecords.js';
import { blankRecord, editRecord } from './records/edits.js';

const at = time => ({ deviceId: 'a1', now: () => time });
const BLANKS = {
  price: null,
  barcode: null,
  deletedAt: null,
  photoLocalPath: null,
  photoRemoteUrl: null,
};
const made = values =>
  editRecord(
    'items',
    blankRecord({ id: 'tea' }),
    { ...BLANKS, name: 'Tea', ...values },
    at(1),
  );
const edited = (item, changes, time) =>
  editRecord('items', item, changes, at(time));
const taken = (own, guest, kind = 'items', isJoined = false) =>
  takeIn(kind, own, guest, { isJoined, clock: at(9) }).record;
const photo = (photoLocalPath, photoRemoteUrl) => ({
  photoLocalPath,
  photoRemoteUrl,
});

describe('an item that both sides once shared', () => {
  const shared = made(photo(null, 'old'));

  test.each([
    [
      'the guest’s file of the same photo',
      {},
      photo('g', 'old'),
      photo('g', 'old'),
    ],
    [
      'the guest’s unsent photo',
      photo('o', 'new'),
      photo('g', null),
      photo('g', null),
    ],
    [
      'the account’s later photo',
      photo(null, 'new'),
      photo('g', 'old'),
      photo(null, 'new'),
    ],
    [
      'the account’s removal',
      photo(null, null),
      photo('g', 'old'),
      photo(null, null),
    ],
    [
      'a photo that the guest never fetched',
      {},
      photo(null, null),
      photo(null, 'old'),
    ],
  ])('keeps %s', (_, own, guests, expected) => {
    expect(
      taken(edited(shared, own, 2), { ...shared, ...guests }),
    ).toMatchObject(expected);
  });

  test('is not edited when nothing differs', () => {
    expect(taken(shared, shared)).toEqual(shared);
  });

  test('is left alone if the guest deleted it', () => {
    const deleted = edited(shared, { deletedAt: 2, ...photo(null, null) }, 2);
    expect(taken(shared, deleted)).toEqual(shared);
  });

  test('returns with the guest’s photo if the account deleted it, unless it is unnamed', () => {
    const afterDeletion = item =>
      taken(edited(item, { deletedAt: 2, ...photo(null, null) }, 2), {
        ...item,
        photoLocalPath: 'g',
      });
    expect(afterDeletion(shared)).toMatchObject({
      deletedAt: null,
      ...photo('g', null),
    });
    expect(afterDeletion(made({ name: '777', barcode: '777' }))).toMatchObject({
      deletedAt: 2,
      ...photo(null, null),
    });
  });
});

test('a new item keeps its photo’s address only with the file, and then beats no other phone’s', () => {
  const withFile = made(photo('g', 'old'));
  expect(taken(null, withFile)).toEqual(withFile);
  expect(taken(null, made(photo(null, 'old')))).toEqual(made());
});

test('a code that the account removed returns as the guest has it', () => {
  const code = (values, time) =>
    editRecord(
      'itemCodes',
      blankRecord({ id: 'case' }),
      { code: '800', ...values },
      at(time),
    );
  const [own, guest] = [
    code({ packSize: 6, deletedAt: 1 }, 1),
    code({ packSize: 8, deletedAt: null }, 2),
  ];
  expect(taken(own, guest, 'itemCodes', true)).toMatchObject({
    packSize: 8,
    deletedAt: null,
  });
});

test('a line that the guest removed is removed', () => {
  const own = editRecord(
    'countLines',
    blankRecord({ id: 'line' }),
    { quantity: 5, deletedAt: null },
    at(1),
  );
  const guest = editRecord(
    'countLines',
    own,
    { quantity: 0, deletedAt: 2 },
    at(2),
  );
  expect(taken(own, guest, 'countLines')).toMatchObject({
    quantity: 0,
    deletedAt: 2,
    otherCounts: null,
  });
});

test('a blank price is not a lost one', () => {
  expect(withoutMoney('items', made()).lost).toEqual({});
});
