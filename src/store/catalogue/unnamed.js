import { useCallback } from 'react';
import {
  linkUnnamed,
  listUnnamed,
  nameItem,
  suggestItems,
} from '../../db/catalogue/unnamedItems.js';
import { read, write } from '../app/workspace.js';
import usePagedList from '../queries/usePagedList.js';

export function useUnnamed(inventoryId) {
  return usePagedList(
    useCallback(
      (tx, page) => listUnnamed(tx, inventoryId, page),
      [inventoryId],
    ),
  );
}

export const suggestionsFor = code => read(tx => suggestItems(tx, code));

export const giveName = (itemId, values) =>
  write(tx => nameItem(tx, itemId, values));

export const linkToItem = (inventoryId, unnamedId, link) =>
  write(tx => linkUnnamed(tx, inventoryId, unnamedId, link));
