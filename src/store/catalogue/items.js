import { useCallback, useMemo } from 'react';
import { readEnteredCode } from '../../db/catalogue/enteredCode.js';
import {
  findBarcodeOwner,
  findItemsByCode,
  getItem,
  listItemQuantities,
  listItems,
} from '../../db/catalogue/itemReads.js';
import {
  createItem,
  deleteItem,
  updateItem,
} from '../../db/catalogue/itemWrites.js';
import { keepPhoto } from '../../device/photos';
import { forgetPhoto } from './photos.js';
import usePagedList from '../queries/usePagedList.js';
import useQuery from '../queries/useQuery.js';
import { read, write } from '../app/workspace.js';

export function useCatalogue(query) {
  const listRows = useCallback(
    (tx, page) => listItems(tx, { ...page, query }),
    [query],
  );
  return usePagedList(listRows, { ignoreLines: true });
}

/** The item with its quantity in each inventory, or null once it is deleted. */
export function useItem(id) {
  return useQuery(
    useMemo(
      () =>
        read(async tx => {
          const item = id ? await getItem(tx, id) : null;
          return (
            item && { ...item, quantities: await listItemQuantities(tx, id) }
          );
        }),
      [id],
    ),
  );
}

export const findItems = code => read(tx => findItemsByCode(tx, code));

export const enteredCode = (text, burst) =>
  read(tx => readEnteredCode(tx, text, burst));

export const barcodeOwner = (barcode, exceptId) =>
  read(tx => findBarcodeOwner(tx, barcode, exceptId));

/** `photo` is a draft to keep, null to remove the item's photo, or undefined to leave it. */
export const saveItem = (id, values, photo) => async dispatch => {
  const kept = photo ? await keepPhoto(photo) : null;
  const all =
    photo === undefined
      ? values
      : { ...values, photoLocalPath: kept, photoRemoteUrl: null };
  try {
    const before = await dispatch(
      write(tx => (id ? updateItem(tx, id, all) : createItem(tx, all))),
    );
    if (id && photo !== undefined) {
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
