import { toCardinal } from 'n2words/vi-VN';

/** A distance up to this is driven before the sentence ends, so it is not spoken. */
export const MIN_SPOKEN_DISTANCE_M = 40;

/** n2words reads the southern way (`một nghìn lẻ năm mươi`); this is the national standard. */
function numberWords(digits: string): string {
  return toCardinal(digits)
    .replace(/(nghìn|triệu|tỷ) lẻ/g, '$1 không trăm lẻ')
    .replace(/lẻ (?=mười|\S+ mươi)/g, '')
    .replace(/lẻ/g, 'linh')
    .replace(/mươi bốn/g, 'mươi tư');
}

/** Anything longer is a code or a phone number, and is read digit by digit. */
const MAX_NUMBER_DIGITS = 10;

function readNumber(written: string): string {
  const digits = written.replace(/\.(?=\d{3})/g, '').replace(',', '.');
  return digits.length > MAX_NUMBER_DIGITS
    ? [...digits.replace('.', '')].map(numberWords).join(' ')
    : numberWords(digits);
}

// `\b` knows no Vietnamese letters.
const LETTER = 'A-Za-zÀ-ỹ';
const END = `(?![${LETTER}])`;
const NUMBERED = '[. ]*(?=\\d)';

/** Applied in order, each at the start of a word. Their own groups count from $2. */
const EXPANSIONS = (
  [
    ['(?:TP\\.? ?HCM|Tp\\.? ?HCM)', 'thành phố Hồ Chí Minh'],
    [`T[Pp](?:\\.|${END})`, 'thành phố '],
    ['TX\\.', 'thị xã '],
    ['TT\\.', 'thị trấn '],
    [`QL${NUMBERED}`, 'quốc lộ '],
    [`[ĐD]T${NUMBERED}`, 'đường tỉnh '],
    [`TL${NUMBERED}`, 'tỉnh lộ '],
    [`HL${NUMBERED}`, 'hương lộ '],
    [`ĐH${NUMBERED}`, 'đường huyện '],
    [`ĐH${END}`, 'đại học'],
    [`CT${NUMBERED}`, 'cao tốc số '],
    ['Q(?:\\.|(?=\\d))', 'quận '],
    ['P\\.', 'phường '],
    [`KCN${END}`, 'khu công nghiệp'],
    [`KĐT${END}`, 'khu đô thị'],
    [`BOT${END}`, 'bê ô tê'],
    [`ETC${END}`, 'thu phí không dừng'],
    // Streets are named after dates; any other slash is an alley's.
    ['([Đđ]ường [0-3]?\\d)/4(?![\\d/])', '$2 tháng tư'],
    ['([Đđ]ường [0-3]?\\d)/(1[0-2]|\\d)(?![\\d/])', '$2 tháng $3'],
    ['([A-Z]?)/(?=\\d)', '$2 xuyệt '],
    ['thứ 1(?!\\d)', 'thứ nhất'],
    ['thứ 4(?!\\d)', 'thứ tư'],
    ['([Tt]háng) 4(?!\\d)', '$2 tư'],
    ['km/h', ' ki lô mét trên giờ'],
    [`[Kk]m${END}`, ' ki lô mét '],
    [`(\\d)\\s?m${END}`, '$2 mét'],
    [`(\\d)\\s?đ${END}`, '$2 đồng'],
  ] as const
).map(
  ([pattern, words]) =>
    [new RegExp(`(^|[^${LETTER}])${pattern}`, 'g'), `$1${words}`] as const,
);

/** Writes numbers, money, units and road abbreviations out, as voices misread them. */
export function spoken(text: string): string {
  return EXPANSIONS.reduce(
    (result, [pattern, words]) => result.replace(pattern, words),
    text.normalize('NFC'),
  )
    .replace(
      /\d+(?:\.\d{3}(?!\d))*(?:[,.]\d{1,2}(?!\d))?/g,
      n => ` ${readNumber(n)} `,
    )
    .replace(/\s+/g, ' ')
    .replace(/ (?=[.,])/g, '')
    .trim();
}

export const lowerFirst = (text: string): string =>
  text.charAt(0).toLowerCase() + text.slice(1);

export const upperFirst = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);
