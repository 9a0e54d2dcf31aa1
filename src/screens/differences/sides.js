import { formatMoney } from '../../utils/format.js';

export const SIDES = {
  short: { sign: -1, tone: 'danger' },
  over: { sign: 1, tone: 'successText' },
};

const SIGNS = { [-1]: '−', 0: '', 1: '+' };

export const signedMoney = (amount, money) =>
  SIGNS[Math.sign(amount)] + formatMoney(Math.abs(amount), money);
