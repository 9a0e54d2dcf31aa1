import {
  createItem,
  deleteItem,
  updateItem,
} from '../../../src/db/catalogue/itemWrites.js';
import {
  countNewItem,
  linkCode,
  removeLine,
  setCount,
  settleLine,
} from '../../../src/db/count/countWrites.js';
import { listConflicts } from '../../../src/db/count/lineReads.js';
import {
  keepSnapshots,
  updateSnapshots,
} from '../../../src/db/count/priceWrites.js';
import { undoLastChange } from '../../../src/db/count/undo.js';
import {
  closeInventory,
  createInventory,
  reopenInventory,
} from '../../../src/db/inventories/inventoryWrites.js';
import { editMoney } from '../../../src/db/storage/settings.js';
import { conflictChoices } from '../../../src/rules/records/countEdits.js';
import { ean13 } from '../shopData.js';
import { jpegOf } from '../testPhone.js';

// Every count is a quantity used only once, and no sum of others, so it can be traced wherever it
// ends up. A shop notes the `counts` made, those knowingly `replaced`, and those `chosen` again.
const quantityOf = serial => serial * 100 + 1;

function noteCount(shop, { result, difference }) {
  shop.counts.add(result);
  shop.replaced.add(result - difference);
}

export const EDITS = {
  async addItem({ phone, shop, serial, pick }) {
    const barcode = ean13(pick([1, 2, 3, 4]));
    await phone.write(createItem, {
      name: `${shop.email} ${serial}`,
      barcode,
      price: serial,
    });
  },
  addInventory: ({ phone, shop }) =>
    phone.write(createInventory, { name: shop.email }),
  editItem: ({ phone, item, serial, pick }) =>
    phone.write(
      updateItem,
      item.id,
      pick([{ price: serial }, { notes: `${serial}` }, { notes: null }]),
    ),
  async changePhoto({ phone, item, serial, pick }) {
    const name = pick([true, true, false])
      ? await phone.device.writePhoto(jpegOf(`${serial}`))
      : null;
    const before = await phone.write(updateItem, item.id, {
      photoLocalPath: name,
      photoRemoteUrl: null,
    });
    await phone.device.deletePhoto(before.photoLocalPath);
  },
  async deleteItem({ phone, item }) {
    await phone.device.deletePhoto(
      (await phone.write(deleteItem, item.id)).photoLocalPath,
    );
  },
  closeOrReopen: ({ phone, inventory }) =>
    phone.write(
      inventory.status === 'open' ? closeInventory : reopenInventory,
      inventory.id,
    ),
  reprice: ({ phone, inventory, pick }) =>
    phone.write(pick([updateSnapshots, keepSnapshots]), inventory.id),
  changeMoney: ({ phone: { workspace }, pick }) =>
    workspace.settings.update(
      editMoney({ decimals: pick([0, 1, 2]) }, workspace.db.clock),
    ),
  async count({ phone, shop, inventory, item, serial }) {
    const { change } = await phone.write(
      setCount,
      inventory.id,
      item.id,
      quantityOf(serial),
    );
    noteCount(shop, change);
  },
  async scanUnknown({ phone, shop, inventory, serial, pick }) {
    const values = {
      barcode: ean13(pick([5, 6])),
      name: pick([null, shop.email]),
    };
    const { change } = await phone.write(
      countNewItem,
      inventory.id,
      values,
      quantityOf(serial),
    );
    noteCount(shop, change);
  },
  link: ({ phone, inventory, item, pick }) =>
    phone.write(linkCode, inventory.id, {
      itemId: item.id,
      code: ean13(7),
      packSize: pick([1, 12]),
    }),
  async undo({ phone, shop, inventory }) {
    const entry = await phone.write(undoLastChange, inventory.id);
    if (entry?.details.countId && !entry.overtaken) {
      shop.replaced.add(entry.result);
      shop.chosen.add(entry.result - entry.difference);
      entry.details.otherCounts?.forEach(({ quantity }) =>
        shop.chosen.add(quantity),
      );
    }
  },
  settle: ({ phone, shop, inventory, pick }) =>
    phone.write(async tx => {
      for (const row of await listConflicts(tx, inventory.id, { limit: 1 })) {
        const { quantities, sum } = conflictChoices(row);
        const answer = pick(sum ? [sum, ...quantities] : quantities);
        await settleLine(tx, inventory.id, row.id, answer);
        quantities.forEach(quantity => shop.replaced.add(quantity));
        shop.chosen.add(answer);
      }
    }),
  async remove({ phone, shop, inventory, item }) {
    const removed = await phone.write(removeLine, inventory.id, item.id);
    shop.replaced.add(-removed?.change.difference);
  },
};
export const EDIT_MIX = [
  ...Object.keys(EDITS),
  'changePhoto',
  ...Array(3).fill(['undo', 'settle']).flat(),
  ...Array(16).fill('count'),
];
