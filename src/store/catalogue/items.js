import { useCallback, useMemo } from 'react';
import { findMatches } from '../../db/catalogue/codeLookup.js';
import {
  changeItemCodes,
  listItemCodes,
} from '../../db/catalogue/itemCodes.js';
import {
  findBarcodeOwner,
  getItem,
  listItemQuantities,
  listItems,
} from '../../db/catalogue/itemReads.js';
import {
  createItem,
  deleteItem,
  updateItem,
} from '../../db/catalogue/itemWrites.js';
import { setPhoto } from '../../db/syncing/photoQueue.js';
import { keepPhoto } from '../../device/photos';
import { forgetPhoto } from './photos.js';
import usePagedList from '../queries/usePagedList.js';
import useQuery from '../queries/useQuery.js';
import { read, write } from '../app/workspace.js';

export function useCatalogue(query, { namedOnly } = {}) {
  const listRows = useCallback(
    (tx, page) => listItems(tx, { ...page, query, namedOnly }),
    [query, namedOnly],
  );
  return usePagedList(listRows, { ignoreLines: true });
}

/** The item with its more codes and its quantity in each inventory, or null once it is deleted. */
export function useItem(id) {
  return useQuery(
    useMemo(
      () =>
        read(async tx => {
          const item = id ? await getItem(tx, id) : null;
          return (
            item && {
              ...item,
              codes: await listItemCodes(tx, id),
              quantities: await listItemQuantities(tx, id),
            }
          );
        }),
      [id],
    ),
  );
}

export const findItems = code =>
  read(async tx => (await findMatches(tx, code)).map(({ item }) => item));

export const barcodeOwner = (barcode, exceptId) =>
  read(tx => findBarcodeOwner(tx, barcode, exceptId));

/** Returns the item as it was before its photo changed. */
async function writeItem(tx, id, values, codes, photoPath) {
  const itemId = id ?? (await createItem(tx, values));
  if (codes) {
    await changeItemCodes(tx, itemId, codes, values);
  }
  const before = await updateItem(tx, itemId, values);
  if (photoPath !== undefined) {
    await setPhoto(tx, itemId, photoPath);
  }
  return before;
}

/**
 * `photo` is a draft to keep, null to remove the item's photo, or undefined to leave it. `codes` is
 * the `codeChanges` to its more codes.
 */
export const saveItem =
  (id, values, { photo, codes } = {}) =>
  async dispatch => {
    const kept = photo && (await keepPhoto(photo));
    try {
      const before = await dispatch(
        write(tx => writeItem(tx, id, values, codes, kept)),
      );
      if (photo !== undefined) {
        await forgetPhoto(before.photoLocalPath);
      }
    } catch (error) {
      await forgetPhoto(kept);
      throw error;
    }
  };

export const removeItem = id => async dispatch => {
  const before = await dispatch(write(tx => deleteItem(tx, id)));
  await forgetPhoto(before.photoLocalPath);
};
