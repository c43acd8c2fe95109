/** A number with a decimal point or a decimal comma and no digit grouping, or null. */
export const parseDecimal = (text: string): number | null =>
  /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d{1,2})?$/i.test(text)
    ? Number(text.replace(',', '.'))
    : null;
