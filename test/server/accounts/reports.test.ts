import { randomUUID } from 'node:crypto';
import { submit } from '../../../functions/src/reports/submit';
import { MAX_PHOTO_LENGTH } from '../../../src/core/api/reports';
import { travel } from '../../../src/core/geo/point';
import { HOUR_MS } from '../../../src/core/time';
import {
  newSighting,
  outcome,
  findDocumentsContaining,
  PHOTO,
  signUp,
} from './people';

let driver, other, moderator;
beforeEach(async () => {
  [driver, other, moderator] = await Promise.all([
    signUp(),
    signUp('driver', 'apple'),
    signUp('moderator'),
  ]);
});

const times = (count, task) => Promise.all(Array.from({ length: count }, task));
const caseOf = ({ id }) => moderator.call('moderationCase', { id });

/** The server's own code, at a time of the test's choosing. */
const reportAt = (time, user, sighting = newSighting()) =>
  submit(
    user.id,
    { clientId: randomUUID(), sighting, note: '', photo: null },
    Number(new Date(time)),
  );

describe('a report', () => {
  test('is listed as pending, with its note and photo', async () => {
    const sighting = newSighting();
    const note = '<b>Trên cầu vượt</b>';
    const { id } = await driver.report(sighting, { note, photo: PHOTO });
    expect(await driver.reports()).toMatchObject([
      { id, sighting, note, hasPhoto: true, status: 'pending' },
    ]);
    expect(await driver.call('reportPhoto', { id })).toEqual({ photo: PHOTO });
  });

  test('may carry the longest note and the largest photo', async () => {
    const photo = '/9j/'.padEnd(MAX_PHOTO_LENGTH, 'A');
    const { id } = await driver.report(newSighting(), {
      note: 'ữ'.repeat(200),
      photo,
    });
    expect((await driver.call('reportPhoto', { id })).photo).toBe(photo);
    await driver.call('deleteReport', { id });
  });

  test('is stored once however often it is sent, and stays deleted', async () => {
    const request = { clientId: randomUUID(), sighting: newSighting() };
    const [{ id }] = await times(3, () => driver.call('submitReport', request));
    expect(await driver.reports()).toHaveLength(1);
    await driver.call('deleteReport', { id });
    expect(await outcome(driver.call('submitReport', request))).toBe(
      'not_found',
    );
    expect(await driver.reports()).toEqual([]);
  });

  test("is not reached by another driver's use of its client id", async () => {
    const clientId = randomUUID();
    await driver.report(newSighting(), { clientId, note: 'riêng tư' });
    expect((await other.report(newSighting(), { clientId })).note).toBe('');
  });

  test('cannot be deleted once decided', async () => {
    const report = await driver.report();
    await moderator.reject(report, 'Sai vị trí');
    expect(await outcome(driver.call('deleteReport', report))).toBe(
      'already_decided',
    );
  });

  test.each([
    ['a position at the pole', { lat: 90 }, {}],
    ["another kind's subtype", { subtype: 'no_parking' }, {}],
    ['a toll station', { kind: 'toll', subtype: '' }, {}],
    ['a figure on a camera', { value: 60 }, {}],
    ['a limit of 500', { kind: 'speed_limit', subtype: '', value: 500 }, {}],
    ['a bearing of 360', { bearingDeg: 360 }, {}],
    ['a note of 201 letters', {}, { note: 'a'.repeat(201) }],
    ['a photo that is no JPEG', {}, { photo: btoa('<svg/>') }],
    [
      'too large a photo',
      {},
      { photo: '/9j/'.padEnd(MAX_PHOTO_LENGTH + 4, 'A') },
    ],
  ])('is refused for %s', async (_, sighting, rest) => {
    expect(await outcome(driver.report(newSighting(sighting), rest))).toBe(
      'invalid_input',
    );
  });
});

describe('the daily limit', () => {
  test('leaves exactly 20 of 50 sent at once, and deleting gives none back', async () => {
    const results = await times(50, () => outcome(driver.report()));
    expect(results.sort()).toEqual([
      ...Array(30).fill('daily_limit'),
      ...Array(20).fill('ok'),
    ]);
    const reports = await driver.reports();
    expect(reports).toHaveLength(20);

    await driver.call('deleteReport', reports[0]);
    expect(await outcome(driver.report())).toBe('daily_limit');
    expect(await outcome(other.report())).toBe('ok');
  });

  test('holds when one instance takes all 50 together', async () => {
    const results = await times(50, () =>
      outcome(reportAt(Date.now(), driver)),
    );
    expect(results.filter(result => result === 'daily_limit')).toHaveLength(30);
    expect(await driver.reports()).toHaveLength(20);
  });

  test('starts afresh at midnight in Vietnam, and the list pages through both days', async () => {
    for (let i = 0; i < 20; i++)
      await reportAt('2027-01-05T00:00:00+07:00', driver);
    expect(await outcome(reportAt('2027-01-05T23:59:59+07:00', driver))).toBe(
      'daily_limit',
    );
    for (let i = 0; i < 20; i++)
      await reportAt('2027-01-06T00:00:00+07:00', driver);

    const first = await driver.call('listMyReports');
    const second = await driver.call('listMyReports', {
      after: first.items.at(-1),
    });
    expect([first.more, second.more]).toEqual([true, false]);
    const listed = [...first.items, ...second.items];
    expect(new Set(listed.map(report => report.id)).size).toBe(40);
    expect(listed[0].createdAt).toBeGreaterThan(listed[39].createdAt);
  });
});

describe('duplicates', () => {
  test.each([
    ['29 m away', 2, first => travel(first, 29, 225)],
    ['40° off', 2, () => ({ bearingDeg: 130 })],
    ['31 m away', 1, first => travel(first, 31, 225)],
    ['in the opposite direction', 1, () => ({ bearingDeg: 270 })],
    ['for every direction', 1, () => ({ bearingDeg: null })],
    ['of another subtype', 1, () => ({ subtype: 'red_light' })],
  ])('a second report %s makes a case of %i', async (_, count, change) => {
    const sighting = newSighting();
    const first = await driver.report(sighting);
    await other.report({ ...sighting, ...change(sighting) });
    expect((await caseOf(first)).reportCount).toBe(count);
  });

  test.each([
    [23.9, 2],
    [24.1, 1],
  ])('one %d hours later makes a case of %i', async (hours, count) => {
    const sighting = newSighting();
    const first = await reportAt(
      Date.now() - Math.round(hours * HOUR_MS),
      driver,
      sighting,
    );
    await other.report(sighting);
    expect((await caseOf(first)).reportCount).toBe(count);
  });

  test('merge when they arrive together', async () => {
    for (let round = 0; round < 3; round++) {
      const sighting = newSighting();
      const [first] = await Promise.all([
        driver.report(sighting),
        other.report(sighting),
      ]);
      expect((await caseOf(first)).reportCount).toBe(2);
    }
  });

  test("give each reporter their own status, and never the other's note or photo", async () => {
    const sighting = newSighting();
    const first = await driver.report(sighting, {
      note: 'của tôi',
      photo: PHOTO,
    });
    const second = await other.report(sighting);
    expect(JSON.stringify(second)).not.toMatch(
      new RegExp(`của tôi|${first.id}`),
    );

    await moderator.reject(first, 'Không xác minh được');
    const decided = { status: 'rejected', rejectReason: 'Không xác minh được' };
    expect(await driver.reports()).toEqual([{ ...first, ...decided }]);
    expect(await other.reports()).toEqual([
      { ...second, ...decided, note: '', hasPhoto: false },
    ]);
    expect(await outcome(other.call('reportPhoto', first))).toBe('forbidden');
  });

  test('still merge after the first report of a case is deleted', async () => {
    const sighting = newSighting();
    const first = await driver.report(sighting);
    const second = await other.report(sighting);
    await driver.call('deleteReport', { id: first.id });

    await moderator.report(sighting);

    const { reportCount } = await moderator.call('moderationCase', {
      id: second.id,
    });
    expect(reportCount).toBe(2);
  });

  test('still merge after another case with the same merge key is decided', async () => {
    const eastbound = newSighting({ bearingDeg: 90 });
    const first = await driver.report(eastbound);
    const westbound = await driver.report({ ...eastbound, bearingDeg: 270 });
    await moderator.reject(westbound, 'Sai vị trí');

    await other.report(eastbound);

    const { reportCount } = await moderator.call('moderationCase', {
      id: first.id,
    });
    expect(reportCount).toBe(2);
  });

  test('stay in the queue when the first is deleted, with nothing of it', async () => {
    const sighting = newSighting();
    const first = await driver.report(sighting, { photo: PHOTO });
    const second = await other.report({
      ...sighting,
      ...travel(sighting, 20, 0),
    });
    await driver.call('deleteReport', first);

    expect(await caseOf(second)).toMatchObject({
      id: second.id,
      sighting: second.sighting,
      reports: [second],
    });
    expect(await findDocumentsContaining(first.id)).toEqual([
      `users/${driver.id}`,
    ]);
  });
});
