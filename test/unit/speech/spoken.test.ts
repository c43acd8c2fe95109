import fc from 'fast-check';
import {
  formatClock,
  formatDateTime,
  formatDistance,
  formatDuration,
  formatMoney,
  formatRoughDistance,
} from '../../../src/i18n/format';
import { spoken } from '../../../src/i18n/speech/spoken';

test.each([
  ['35.000 đ', 'ba mươi lăm nghìn đồng'],
  ['54.909đ', 'năm mươi tư nghìn chín trăm linh chín đồng'],
  ['1.250.000 đ', 'một triệu hai trăm năm mươi nghìn đồng'],
  ['3,5 m', 'ba phẩy năm mét'],
  ['4,25 m.', 'bốn phẩy hai mươi lăm mét.'],
  ['1,2 km', 'một phẩy hai ki lô mét'],
  ['60 km/h', 'sáu mươi ki lô mét trên giờ'],
  [
    '10, 15, 21, 24, 25',
    'mười, mười lăm, hai mươi mốt, hai mươi tư, hai mươi lăm',
  ],
  ['105', 'một trăm linh năm'],
  ['1.050', 'một nghìn không trăm năm mươi'],
  ['1.005', 'một nghìn không trăm linh năm'],
  ['QL1A và QL.1A', 'quốc lộ một A và quốc lộ một A'],
  ['ĐT743', 'đường tỉnh bảy trăm bốn mươi ba'],
  ['TL10', 'tỉnh lộ mười'],
  ['ĐH5', 'đường huyện năm'],
  ['ĐH Bách Khoa', 'đại học Bách Khoa'],
  ['CT.01', 'cao tốc số một'],
  ['TP.HCM, TP. Huế', 'thành phố Hồ Chí Minh, thành phố Huế'],
  ['Q.1, P. Bến Thành', 'quận một, phường Bến Thành'],
  ['BOT Cai Lậy, KCN Tân Tạo', 'bê ô tê Cai Lậy, khu công nghiệp Tân Tạo'],
  ['hẻm 12/3/4', 'hẻm mười hai xuyệt ba xuyệt bốn'],
  ['Đường 3/2', 'Đường ba tháng hai'],
  ['đường 30/4', 'đường ba mươi tháng tư'],
  ['lối ra thứ 1, thứ 2, thứ 4', 'lối ra thứ nhất, thứ hai, thứ tư'],
  ['số 5 đường Quang Trung', 'số năm đường Quang Trung'],
  ['3 mũi', 'ba mũi'],
])('%s is read as %s', (written, words) => {
  expect(spoken(written)).toBe(words);
  expect(spoken(written.normalize('NFD'))).toBe(words);
});

test('no digit is left for the voice, whatever a name holds', () => {
  const names = fc.string({
    unit: fc.constantFrom(...'0123456789.,/ QLmđ-A'),
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(names, name => {
      expect(spoken(name)).not.toMatch(/\d/);
    }),
  );
});

test('figures are shown the Vietnamese way', () => {
  const plain = text => text.replace(/\u00a0/g, ' ');
  expect(
    [4, 586, 996, 1240, 125_400, 1_720_000].map(formatDistance).map(plain),
  ).toEqual(['0 m', '590 m', '1 km', '1,2 km', '125 km', '1.720 km']);
  expect([3, 84, 586, 968].map(formatRoughDistance).map(plain)).toEqual([
    '10 m',
    '80 m',
    '600 m',
    '1 km',
  ]);
  expect(plain(formatMoney(1_035_000))).toBe('1.035.000 đ');
  expect([10, 3590, 5400].map(formatDuration)).toEqual([
    '1 phút',
    '1 giờ',
    '1 giờ 30 phút',
  ]);
});

test('times are in Vietnam whatever the zone of the phone', () => {
  const timeMs = Date.parse('2027-01-07T17:05:00Z');
  expect(formatClock(timeMs)).toBe('00:05');
  expect(formatDateTime(timeMs)).toBe('00:05 08/01/2027');
});
