import { setUpSync, syncInTurn } from '../../tests/support/syncShop.js';
import { jpegOf } from '../../tests/support/testPhone.js';
import { deleteItem, updateItem } from '../db/catalogue/itemWrites.js';
import { setPhoto as savePhoto } from '../db/syncing/photoQueue.js';

const world = setUpSync();

/** What the item form does. Null removes the photo. */
async function setPhoto(phone, itemId, bytes) {
  const photoLocalPath = bytes && (await phone.device.writePhoto(bytes));
  const before = await phone.write(updateItem, itemId, {});
  await phone.write(savePhoto, itemId, photoLocalPath);
  await phone.device.deletePhoto(before.photoLocalPath);
}
const filesOn = phone => [...phone.device.stored.photos.values()];
const onServer = phone =>
  world.server
    .db('photos')
    .where({ accountId: phone.workspace.owner })
    .pluck('bytes');

test('a failed upload is retried, and the other phone downloads the photo', async () => {
  const { a, b, itemId } = await world.shop();
  await setPhoto(a, itemId, jpegOf('one'));
  world.once('request', '/media', () => 'drop');
  await a.sync();
  expect(await a.pending()).toBe(1);
  await syncInTurn(a, b);
  expect([await a.pending(), filesOn(b)]).toEqual([0, [jpegOf('one')]]);
});

test.each([
  [
    'replaced',
    (phone, id) => setPhoto(phone, id, jpegOf('two')),
    [jpegOf('two')],
  ],
  ['removed', (phone, id) => setPhoto(phone, id, null), []],
  ['deleted with its item', (phone, id) => phone.write(deleteItem, id), []],
])(
  'a photo that is %s leaves the server and the other phone',
  async (_, change, left) => {
    const { a, b, itemId } = await world.shop();
    await setPhoto(a, itemId, jpegOf('one'));
    await syncInTurn(a, b);
    await change(b, itemId);
    await syncInTurn(b, a);
    expect([filesOn(a), await onServer(a)]).toEqual([left, left]);
  },
);

test('a photo replaced during its upload gives way to the new one', async () => {
  const { a, b, itemId } = await world.shop();
  await setPhoto(a, itemId, jpegOf('one'));
  world.once('reply', '/media', () => setPhoto(a, itemId, jpegOf('two')));
  await syncInTurn(a, a, b);
  expect(filesOn(b)).toEqual([jpegOf('two')]);
});

test('a photo removed during its download does not come back', async () => {
  const { a, b, itemId } = await world.shop();
  await setPhoto(a, itemId, jpegOf('one'));
  await a.sync();
  world.once('reply', '/media/', () => setPhoto(b, itemId, null));
  await syncInTurn(b, a);
  expect([filesOn(a), filesOn(b), await onServer(a)]).toEqual([[], [], []]);
});

test('a refused photo is logged and kept, and a vanished one is let go', async () => {
  const { a, b, itemIds } = await world.shop();
  await setPhoto(a, itemIds[0], Buffer.from('not a picture'));
  await a.write(updateItem, itemIds[1], { photoLocalPath: 'gone.jpg' });
  await setPhoto(a, itemIds[2], jpegOf('fine'));
  await syncInTurn(a, a, b);
  expect(await a.log()).toMatchObject([
    { kind: 'rejected', reason: { code: 'photoNotJpeg' } },
  ]);
  expect([await a.pending(), filesOn(b)]).toEqual([1, [jpegOf('fine')]]);
});

test('a refused replacement leaves the old photo on the other phone, until it is removed', async () => {
  const { a, b, itemId } = await world.shop();
  await setPhoto(a, itemId, jpegOf('one'));
  await syncInTurn(a, b);
  await setPhoto(a, itemId, Buffer.from('not a picture'));
  await syncInTurn(a, b);
  expect([filesOn(b), await onServer(a)]).toEqual([
    [jpegOf('one')],
    [jpegOf('one')],
  ]);
  await setPhoto(a, itemId, null);
  await syncInTurn(a, b);
  expect([filesOn(a), filesOn(b), await onServer(a)]).toEqual([[], [], []]);
});

test('a full server is offered one photo a run, takes counts, and gets the photos later', async () => {
  const { a, b, itemIds, count } = await world.shop();
  for (const itemId of itemIds) {
    await setPhoto(a, itemId, jpegOf(itemId));
  }
  await count(a, 1000);
  world.server.settings.reserveMegabytes = 1e9;
  await syncInTurn(a, a, b);
  world.server.settings.reserveMegabytes = 0;
  expect(await a.log()).toMatchObject([{ reason: { code: 'serverFull' } }]);
  expect([await a.pending(), await b.rows('countLines')]).toMatchObject([
    3,
    [{ quantity: 1000 }],
  ]);
  await syncInTurn(a, b);
  expect(filesOn(b)).toHaveLength(3);
});

test('an upload whose reply was lost is swept from the server once it is old', async () => {
  const { a, itemId } = await world.shop();
  await setPhoto(a, itemId, jpegOf('one'));
  world.once('reply', '/media', () => 'drop');
  await a.sync();
  await world.server
    .db('photos')
    .where({ accountId: a.workspace.owner })
    .update({ unusedSince: 1 });
  await a.sync();
  expect(await onServer(a)).toHaveLength(1);
});
