import { vietnamTime } from '../time';

const DAY_NAMES = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];
/** As OSM writes them, then as Vietnamese plates do. */
const DAY_WORDS = 'mo tu we th fr sa su t2 t3 t4 t5 t6 t7 cn'.split(' ');
const DAY_MINUTES = 24 * 60;

const DAY = `(${DAY_WORDS.join('|')})`;
const TIME = '(\\d{1,2})(?::([0-5]\\d)|[hg]([0-5]\\d)?)';
const DAYS = new RegExp(`^${DAY}(?:-${DAY})?$`);
const SPAN = new RegExp(`^${TIME}-${TIME}$`);

/** Minutes after midnight. A span that ends before it starts runs into the next day. */
type Span = [start: number, end: number];

interface Rule {
  /** 0 is Monday; none means every day. */
  days: number[];
  /** None means all day. */
  spans: Span[];
}

function parseDays(word: string): number[] | null {
  const [, first, last = first] = DAYS.exec(word) ?? [];
  if (!first || !last) return null;
  const from = DAY_WORDS.indexOf(first) % 7;
  const length = ((DAY_WORDS.indexOf(last) - from + 7) % 7) + 1;
  return Array.from({ length }, (_, i) => (from + i) % 7);
}

function parseSpan(word: string): Span | null {
  const parts = SPAN.exec(word);
  if (!parts) return null;
  const minuteAt = (i: number) =>
    Number(parts[i]) * 60 + Number(parts[i + 1] ?? parts[i + 2] ?? 0);
  const start = minuteAt(1);
  const end = minuteAt(4) || DAY_MINUTES;
  return start < DAY_MINUTES && end <= DAY_MINUTES && start !== end
    ? [start, end]
    : null;
}

function parseHours(text: string): Rule[] | null {
  const rules: Rule[] = [];
  const plain = text
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(/ ?[-–—] ?/g, '-');
  for (const part of plain.split(';')) {
    let rule: Rule | undefined;
    for (const word of part.split(/[ ,]+/).filter(Boolean)) {
      const days = parseDays(word);
      const span = parseSpan(word);
      if (!rule || (days && rule.spans.length > 0)) {
        rule = { days: [], spans: [] };
        rules.push(rule);
      }
      if (days) rule.days.push(...days);
      else if (span) rule.spans.push(span);
      else return null;
    }
  }
  return rules.length > 0 ? rules : null;
}

function formatDays(days: readonly number[]): string {
  const runs: string[] = [];
  for (let day = 0; day < 7; day++) {
    if (!days.includes(day)) continue;
    const first = DAY_NAMES[day]!;
    while (days.includes(day + 1)) day++;
    runs.push(first === DAY_NAMES[day] ? first : `${first}-${DAY_NAMES[day]}`);
  }
  return runs.join(',');
}

const formatMinute = (minute: number): string =>
  [Math.floor(minute / 60), minute % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');

const formatRule = ({ days, spans }: Rule): string =>
  [formatDays(days), ...spans.map(span => span.map(formatMinute).join('-'))]
    .join(' ')
    .trim();

/**
 * The stored spelling of typed hours: `T2-T6 6h - 9h30, 16h-19h` gives
 * `Mo-Fr 06:00-09:30 16:00-19:00`. Null if any part cannot be read.
 */
export const normaliseHours = (text: string): string | null =>
  parseHours(text)?.map(formatRule).join('; ') ?? null;

/** The rest of the day. Null for hours that name weekdays or leave no time over. */
export function otherHours(hours: string): string | null {
  const rules = parseHours(hours);
  if (!rules || rules.some(({ days }) => days.length > 0)) return null;
  const taken = rules
    .flatMap(({ spans }) => spans)
    .flatMap(([start, end]): Span[] =>
      start < end
        ? [[start, end]]
        : [
            [0, end],
            [start, DAY_MINUTES],
          ],
    )
    .sort(([a], [b]) => a - b);
  const spans: Span[] = [];
  let free = 0;
  for (const [start, end] of taken) {
    if (start > free) spans.push([free, start]);
    free = Math.max(free, end);
  }
  if (free < DAY_MINUTES) spans.push([free, DAY_MINUTES]);
  return formatRule({ days: [], spans }) || null;
}

const parsed = new Map<string, Rule[] | null>();

/** Whether a sign with these hours binds at this moment. Hours that cannot be read always do. */
export function inForce(hours: string | null, timeMs: number): boolean {
  if (hours === null) return true;
  if (!parsed.has(hours)) parsed.set(hours, parseHours(hours));
  const rules = parsed.get(hours);
  if (!rules) return true;
  const { weekday, minuteOfDay: now } = vietnamTime(timeMs);
  return rules.some(({ days, spans }) => {
    const today = days.length === 0 || days.includes(weekday);
    const yesterday = days.length === 0 || days.includes((weekday + 6) % 7);
    if (spans.length === 0) return today;
    return spans.some(([start, end]) =>
      start < end
        ? today && now >= start && now < end
        : (today && now >= start) || (yesterday && now < end),
    );
  });
}
