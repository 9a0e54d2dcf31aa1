import { ONE } from '../../rules/quantity.js';
import {
  dateCell,
  numberCell,
  numberFormat,
  quantityDecimals,
  textCell,
} from './cells.js';

const NARROWEST = 22;
const WIDEST = 62;

function widthOf(cells) {
  const lengths = cells.map(cell => String(cell?.v ?? '').length + 2);
  return { width: Math.min(WIDEST, Math.max(NARROWEST, ...lengths)) };
}

/** The inventory's name and the figures of the count screen, one labelled row each. */
export function totalsSheet(inventory, { currencyCode, decimals }, t) {
  const { name, location, createdAt, products, units, unpriced } = inventory;
  const cells = {
    name: textCell(name),
    location: location ? textCell(location) : undefined,
    date: dateCell(new Date(createdAt)),
    currency: textCell(currencyCode),
    products: numberCell(products, numberFormat(0)),
    units: numberCell(units / ONE, numberFormat(quantityDecimals(units))),
    value: numberCell(
      inventory[`value${decimals}`] / 100,
      numberFormat(decimals),
    ),
    unpriced: numberCell(unpriced, numberFormat(0)),
  };
  const labels = Object.keys(cells).map(key => textCell(t(`sheet.${key}`)));
  const values = Object.values(cells);
  return {
    '!data': labels.map((label, row) => [label, values[row]]),
    '!ref': `A1:B${labels.length}`,
    '!cols': [labels, values].map(widthOf),
  };
}
