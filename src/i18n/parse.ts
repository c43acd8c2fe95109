// Both give null for an empty field and NaN for text that is no such number.

/** `3,5`, or `3.5` from a keypad that offers only the dot. */
export function parseDecimal(text: string): number | null {
  const typed = text.trim();
  if (typed === '') return null;
  return /^\d+([.,]\d*)?$/.test(typed) ? Number(typed.replace(',', '.')) : NaN;
}

/** `35.000` or `35000`: đồng have no decimals. */
export const parseMoney = (text: string): number | null =>
  parseDecimal(text.replace(/[., ](?=\d{3})/g, ''));
