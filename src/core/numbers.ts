// Numbers as people in Vietnam type them: a comma marks decimals, and dots group thousands.

/** `3,5` or `3.5`, with no digit grouping; otherwise null. */
export const parseDecimal = (text: string): number | null =>
  /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d{1,2})?$/i.test(text)
    ? Number(text.replace(',', '.'))
    : null;

/** Whole đồng: `35.000`, `35,000`, `35 000 đ` or `35000`; otherwise null. */
export const parseMoney = (text: string): number | null =>
  /^(\d+|\d{1,3}([.,\s])\d{3}(\2\d{3})*)\s?(đ|đồng|₫|vnđ|vnd)?$/i.test(text)
    ? Number(text.replace(/\D/g, ''))
    : null;
