const DATE_TIME =
  /^(\d{1,4})[-/.](\d{1,2})[-/.](\d{1,4})[T ,]+(\d{1,2})(:\d\d:\d\d(?:[.,]\d+)?) ?(Z|UTC|[+-]\d\d(?::?\d\d)?)?$/i;

function yearMonthDay(a: string, b: string, c: string): string[] | null {
  if (a.length === 4) return [a, b, c];
  if (c.length !== 4) return null;
  if (Number(b) > 12) return [c, a, b];
  if (Number(a) > 12 || Number(a) === Number(b)) return [c, b, a];
  throw new Error(
    `the date ${a}/${b}/${c} could be day first or month first; write it as year-month-day`,
  );
}

/** ISO 8601, or a date as a spreadsheet respells it. With no zone, it is Vietnam time. */
export function parseTime(text: string): number {
  const [, a = '', b = '', c = '', hour = '', rest = '', zone = '+07'] =
    DATE_TIME.exec(text) ?? [];
  const date = yearMonthDay(a, b, c)
    ?.map(part => part.padStart(2, '0'))
    .join('-');
  const offset = /\d/.test(zone) ? zone.replace(':', '').padEnd(5, '0') : 'Z';
  const timeMs = Date.parse(
    `${date}T${hour.padStart(2, '0')}${rest.replace(',', '.')}${offset}`,
  );
  if (Number.isNaN(timeMs)) {
    throw new Error(
      `time "${text}" needs a date and a time with seconds, such as 2027-01-07T03:00:00Z`,
    );
  }
  return timeMs;
}
