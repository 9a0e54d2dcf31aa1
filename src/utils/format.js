import { formattingLocale } from '../i18n/index.js';
import { decimalsToShow } from '../rules/money.js';
import { ONE } from '../rules/quantity.js';

// Making a formatter is slow on the phones' engine, so each is made once.
const formatters = new Map();

function formatter(Format, options) {
  const key = formattingLocale() + JSON.stringify(options);
  if (!formatters.has(key)) {
    formatters.set(key, new Format(formattingLocale(), options));
  }
  return formatters.get(key);
}

function digitsFor(amount, decimals) {
  const digits = decimalsToShow(amount, decimals);
  return { minimumFractionDigits: digits, maximumFractionDigits: digits };
}

export function formatMoney(amount, { currencyCode, decimals }) {
  const options = {
    style: 'currency',
    currency: currencyCode,
    ...digitsFor(amount, decimals),
  };
  return formatter(Intl.NumberFormat, options).format(amount / 100);
}

/** Money with no currency sign, as a spreadsheet shows it. */
export function formatAmount(amount, { decimals }) {
  return formatter(Intl.NumberFormat, digitsFor(amount, decimals)).format(
    amount / 100,
  );
}

export const formatNumber = number =>
  formatter(Intl.NumberFormat, { maximumFractionDigits: 3 }).format(number);

/** What the locale writes before decimals, and between thousands. Only `.` and `,` can be confused. */
export function numberMarks() {
  return {
    decimalMark: formatNumber(0.5).includes(',') ? ',' : '.',
    groupMark: formatNumber(1e6).match(/[.,]/)?.[0] ?? ' ',
  };
}

export const formatQuantity = quantity => formatNumber(quantity / ONE);

export const formatDifference = difference =>
  (difference < 0 ? '−' : '+') + formatQuantity(Math.abs(difference));

/** A stored price as the text of its field. */
export function priceToText(price, decimals) {
  if (price === null) {
    return '';
  }
  const text = (price / 100).toFixed(decimalsToShow(price, decimals));
  return text.replace('.', numberMarks().decimalMark);
}

const DATE = { day: '2-digit', month: '2-digit', year: 'numeric' };
const TIME = { hour: '2-digit', minute: '2-digit' };

export const formatDate = time =>
  formatter(Intl.DateTimeFormat, DATE).format(time);

export const formatDateTime = time =>
  formatter(Intl.DateTimeFormat, { ...DATE, ...TIME }).format(time);

const SHORT = 24;

export const shorten = text =>
  text.length > SHORT ? `${text.slice(0, SHORT)}…` : text;
