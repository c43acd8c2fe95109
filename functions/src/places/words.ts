import { fold } from '../../../src/core/locations/fold';

// Names and queries pass through the same rules, so a change here needs a new data build.

const SHORT_FORMS = new Map(
  Object.entries({
    bv: 'benh vien',
    bx: 'ben xe',
    cafe: 'ca phe',
    caphe: 'ca phe',
    cc: 'chung cu',
    chxd: 'cua hang xang dau',
    cmt8: 'cach mang thang 8',
    cty: 'cong ty',
    cv: 'cong vien',
    dalat: 'da lat',
    danang: 'da nang',
    dbp: 'dien bien phu',
    dh: 'dai hoc',
    dhqg: 'dai hoc quoc gia',
    hanoi: 'ha noi',
    hcm: 'ho chi minh',
    hcmc: 'thanh pho ho chi minh',
    hn: 'ha noi',
    kcn: 'khu cong nghiep',
    kcx: 'khu che xuat',
    kdc: 'khu dan cu',
    kdl: 'khu du lich',
    kdt: 'khu do thi',
    ks: 'khach san',
    ktx: 'ky tuc xa',
    nkkn: 'nam ky khoi nghia',
    ntmk: 'nguyen thi minh khai',
    saigon: 'sai gon',
    sb: 'san bay',
    sg: 'sai gon',
    svd: 'san van dong',
    thcs: 'trung hoc co so',
    thpt: 'trung hoc pho thong',
    tp: 'thanh pho',
    tphcm: 'thanh pho ho chi minh',
    tsn: 'tan son nhat',
    tttm: 'trung tam thuong mai',
    tx: 'thi xa',
    ubnd: 'uy ban nhan dan',
    xvnt: 'xo viet nghe tinh',
  }),
);

/** Short forms that mean this only before a number, as in `q1` and `QL.51`. */
const NUMBERED = {
  q: 'quan',
  quan: 'quan',
  district: 'quan',
  p: 'phuong',
  ward: 'phuong',
  ql: 'quoc lo',
  tl: 'tinh lo',
  dt: 'tinh lo',
  'duong tinh': 'tinh lo',
  hl: 'huong lo',
  vd: 'vanh dai',
};
const BEFORE_NUMBER = new RegExp(
  `\\b(${Object.keys(NUMBERED).join('|')}) ?0?(?=\\d)`,
  'g',
);

const SPELLINGS: readonly [RegExp, string][] = [
  // Lý and Lí are both right.
  [/\b([hklmst]|qu)y\b/g, '$1i'],
  // Streets named after dates are written in figures, in words, and with a slash.
  [/\bthang tam\b/g, 'thang 8'],
  [/\bba thang hai\b/g, '3 thang 2'],
  [/(?<=\bduong )(\d\d?)\/(\d\d?)(?= |$)/g, '$1 thang $2'],
  [/(?<=^|\d )(\d\d?)\/(\d\d?)(?=$| quan \d)/g, '$1 thang $2'],
  [/\bquoc lo 1a\b/g, 'quoc lo 1'],
  [/\bq (?=[a-z]{2})/g, 'quan '],
  [/\bp (?=[a-z]{2})/g, 'phuong '],
  [/\bng (?=[a-z])/g, 'nguyen '],
  // A junction's arm count is written as a digit or as a word.
  [/\bnga 3\b/g, 'nga ba'],
  [/\bnga 4\b/g, 'nga tu'],
  [/\bnga 5\b/g, 'nga nam'],
  [/\bnga 6\b/g, 'nga sau'],
  [/\bnga 7\b/g, 'nga bay'],
  [/\b(bung binh|vong xuyen)\b/g, 'vong xoay'],
  // Co.opmart, Co.op Mart and Coopmart.
  [/\bco ?op ?(mart|food|xtra)\b/g, 'coop $1'],
  [/\bco op\b/g, 'coop'],
];

/** A text's words, folded, with short forms written out. A house number such as `12/3` is one word. */
export function wordsOf(text: string): string[] {
  const words =
    fold(text).match(/[\p{L}\d]+(?:(?<=\d[a-z]?)\/\d[a-z\d]*)*/gu) ?? [];
  let plain = words
    .map(word => SHORT_FORMS.get(word) ?? word)
    .join(' ')
    .replace(
      BEFORE_NUMBER,
      (_, word: keyof typeof NUMBERED) => `${NUMBERED[word]} `,
    );
  for (const [pattern, spelling] of SPELLINGS) {
    plain = plain.replace(pattern, spelling);
  }
  return plain ? plain.split(' ') : [];
}

const createTitleRemover = (title: RegExp) => (words: readonly string[]) =>
  words.join(' ').replace(title, '').split(' ');

/** `quan go vap` is also `go vap`, but `quan 1` is never `1`. */
export const withoutAreaTitle = createTitleRemover(
  /^(thanh pho|tinh|quan|huyen|thi xa|thi tran|phuong|xa) (?=[a-z])/,
);

/** `duong le loi` is also `le loi`, but `duong 5` is never `5`. */
export const withoutStreetTitle = createTitleRemover(
  /^(duong cao toc|cao toc|duong|pho|dai lo) (?!\d+$)/,
);

/** `toa nha bitexco` is also `bitexco`, but one short syllable is no name. */
export const withoutPlaceTitle = createTitleRemover(
  /^(truong|toa nha|chung cu|cong ti|cua hang|sieu thi|khach san|nha hang|benh vien|khu du lich|san bay quoc te|san bay) (?=\S{6}|\S+ \S)/,
);

/** Undoes Telex or VNI keystrokes that no keyboard turned into marks: `nguyeenx` and `nguye6n4` give `nguyen`. */
export const withoutKeystrokes = (word: string): string =>
  word
    .replace(/(?<=^[a-z].*)\d/g, '')
    .replace(/(?<=[aeiouy].*)[sfrxjw]/g, '')
    .replace(/([adeo])\1/g, '$1');
