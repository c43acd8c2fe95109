import fc from 'fast-check';
import { parseDecimal, parseMoney } from '../../../src/core/numbers';
import { formatDecimal, formatMoney } from '../../../src/i18n/format';

test.each(['35000', '35.000', '35,000', '35 000', '35.000đ'])(
  '%s is 35,000 đồng',
  text => {
    expect(parseMoney(text)).toBe(35_000);
  },
);

test.each(['', '35.0', '3,5', '1.000,000', '-5', '35k'])(
  '"%s" is not guessed at as money',
  text => {
    expect(parseMoney(text)).toBeNull();
  },
);

test('whatever the app writes, it reads back', () => {
  fc.assert(
    fc.property(fc.nat(1e9), vnd => parseMoney(formatMoney(vnd)) === vnd),
  );
  fc.assert(
    fc.property(
      fc.nat(20_000),
      n => parseDecimal(formatDecimal(n / 100)) === n / 100,
    ),
  );
});
