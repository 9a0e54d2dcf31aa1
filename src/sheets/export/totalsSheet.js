import {
  AMOUNTS,
  dateCell,
  numberCell,
  numberFormat,
  textCell,
} from './cells.js';

const NARROWEST = 22;
const WIDEST = 62;

function widthOf(cells) {
  const lengths = cells.map(cell => String(cell?.v ?? '').length + 2);
  return { width: Math.min(WIDEST, Math.max(NARROWEST, ...lengths)) };
}

function figuresOf({ inventory, differences }, { currencyCode, decimals }) {
  const cellOf =
    ({ unit, decimalsOf }) =>
    amount =>
      numberCell(amount / unit, numberFormat(decimalsOf(amount, decimals)));
  const count = cellOf(AMOUNTS.count);
  const quantity = cellOf(AMOUNTS.quantity);
  const money = cellOf(AMOUNTS.money);
  return {
    name: textCell(inventory.name),
    location: inventory.location ? textCell(inventory.location) : undefined,
    date: dateCell(new Date(inventory.createdAt)),
    currency: textCell(currencyCode),
    products: count(inventory.products),
    units: quantity(inventory.units),
    value: money(inventory[`value${decimals}`]),
    unpriced: count(inventory.unpriced),
    ...(differences && {
      comparedWith: textCell(inventory.baselineName),
      unitsShort: quantity(-differences.short.units),
      valueShort: money(-differences.short.value),
      unitsOver: quantity(differences.over.units),
      valueOver: money(differences.over.value),
      expectedNotCounted: count(differences.notCounted),
    }),
  };
}

/**
 * The `inventory`'s name and the figures of its screens, one labelled row each, with the layout.
 * `differences` are its sums over and short, if it is compared with another.
 */
export function totalsSheet(totals, { money, t }) {
  const figures = figuresOf(totals, money);
  const labels = Object.keys(figures).map(key => textCell(t(`sheet.${key}`)));
  const values = Object.values(figures);
  return {
    cells: {
      '!data': labels.map((label, row) => [label, values[row]]),
      '!ref': `A1:B${labels.length}`,
      '!cols': [labels, values].map(widthOf),
    },
    layout: { labels: labels.length },
  };
}
