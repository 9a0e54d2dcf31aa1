/** The ISO codes that English and Spanish price lists write beside a price or in its header. */
export const CURRENCY_CODES = new Set(
  `USD EUR GBP CAD AUD NZD CHF JPY CNY INR PKR PHP SGD HKD MYR AED ZAR NGN KES GHS JMD TTD
  MXN GTQ HNL NIO CRC PAB CUP DOP COP VES PEN BOB CLP ARS UYU PYG BRL XAF`.split(
    /\s+/,
  ),
);
