import { randomUUID } from 'node:crypto';
import { travel } from '../../../src/core/geo/point';
import { hazardsAt, newSighting, outcome, signUp } from './people';

let driver, moderator;
beforeEach(async () => {
  [driver, moderator] = await Promise.all([signUp(), signUp('moderator')]);
});

const LIMIT = { kind: 'speed_limit', subtype: '' };

async function published(sighting, details?) {
  const edit = details && {
    action: 'add',
    details: { ...sighting, ...details },
  };
  return (await moderator.publish(await driver.report(sighting), edit))
    .hazardId;
}

const reportChange = (near, subtype) =>
  driver.report({
    ...near,
    ...travel(near, 100, 90),
    kind: 'change',
    subtype,
    value: null,
  });

async function wholeQueue(after = null) {
  const { items, more } = await moderator.call('moderationQueue', { after });
  return more ? [...items, ...(await wholeQueue(items.at(-1)))] : items;
}

test('a report joins the end of the queue, without its sender, and leaves when decided', async () => {
  const report = await driver.report();
  const { id, sighting, createdAt } = report;
  expect((await wholeQueue()).at(-1)).toEqual({
    id,
    sighting,
    createdAt,
    reportCount: 1,
  });
  expect(
    JSON.stringify(await moderator.call('moderationCase', { id })),
  ).not.toContain(driver.id);

  await moderator.reject(report, 'Sai vị trí');
  expect((await wholeQueue()).map(item => item.id)).not.toContain(id);
  expect(await hazardsAt(sighting)).toEqual([]);
});

test('rejecting needs a reason', async () => {
  expect(await outcome(moderator.reject(await driver.report(), '  '))).toBe(
    'invalid_input',
  );
});

test('publishing makes a community hazard with the reported figure', async () => {
  const sighting = newSighting({ ...LIMIT, value: 60 });
  const id = await published(sighting);
  expect(await hazardsAt(sighting)).toMatchObject([
    {
      id,
      ...LIMIT,
      valueKmh: 60,
      bearingDeg: 90,
      lat: sighting.lat,
      source: 'community',
    },
  ]);
  expect(await driver.reports()).toMatchObject([{ status: 'published' }]);
});

test('a size limit waits for its figure, and takes vehicles and hours', async () => {
  const sighting = newSighting({ kind: 'sign', subtype: 'max_height' });
  const report = await driver.report(sighting);
  expect(await outcome(moderator.publish(report))).toBe('details_required');

  const details = {
    ...sighting,
    value: 3.5,
    appliesTo: ['truck_heavy'],
    hours: 'T2-T6 6h-9h',
  };
  await moderator.publish(report, { action: 'add', details });
  expect(await hazardsAt(sighting)).toMatchObject([
    {
      restrictHeightM: 3.5,
      appliesTo: ['truck_heavy'],
      hours: 'Mo-Fr 06:00-09:00',
    },
  ]);
});

test('a report of a known hazard updates it, and keeps its vehicles', async () => {
  const sighting = newSighting({ ...LIMIT, value: 60 });
  const id = await published(sighting, { appliesTo: ['motorbike'] });
  await published({ ...sighting, ...travel(sighting, 20, 0), value: 50 });
  expect(await hazardsAt(sighting)).toMatchObject([
    { id, valueKmh: 50, appliesTo: ['motorbike'] },
  ]);
});

test('the same sign for other vehicles is a second hazard', async () => {
  const sighting = newSighting({ kind: 'sign', subtype: 'no_entry' });
  await published(sighting, { appliesTo: ['truck_heavy'] });
  await published(sighting, { appliesTo: ['bus_30plus'] });
  await published(sighting, { appliesTo: ['bus_30plus'] });
  expect(await hazardsAt(sighting)).toHaveLength(2);
});

test('a change corrects and moves the hazard that the moderator picks', async () => {
  const sighting = newSighting({ ...LIMIT, value: 60 });
  const hazardId = await published(sighting);
  const change = await reportChange(sighting, 'incorrect');
  expect((await moderator.call('moderationCase', change)).nearby).toMatchObject(
    [{ id: hazardId }],
  );
  expect(await outcome(moderator.publish(change))).toBe('details_required');

  const details = { ...sighting, value: 80, limitsByClass: { truck: 70 } };
  await moderator.publish(change, {
    action: 'correct',
    hazardId,
    details,
    move: true,
  });
  expect(await hazardsAt(sighting)).toMatchObject([
    {
      id: hazardId,
      valueKmh: 80,
      limitsByClass: { truck: 70 },
      lon: expect.closeTo(change.sighting.lon, 4),
    },
  ]);
});

test('a change removes a hazard, and stays pending if that one is not there', async () => {
  const sighting = newSighting();
  const hazardId = await published(sighting);
  const change = await reportChange(sighting, 'removed');
  expect(
    await outcome(
      moderator.publish(change, { action: 'remove', hazardId: randomUUID() }),
    ),
  ).toBe('hazard_gone');
  await moderator.publish(change, { action: 'remove', hazardId });
  expect(await hazardsAt(sighting)).toEqual([]);
});

test('two moderators publishing one report give one hazard', async () => {
  const second = await signUp('moderator');
  const report = await driver.report();
  const results = await Promise.all(
    [moderator, second].map(each => outcome(each.publish(report))),
  );
  expect(results.sort()).toEqual(['already_decided', 'ok']);
  expect(await hazardsAt(report.sighting)).toHaveLength(1);
});

test('when one publishes as another rejects, the status and the map agree', async () => {
  const second = await signUp('moderator');
  const report = await driver.report();
  await Promise.allSettled([
    moderator.publish(report),
    second.reject(report, 'Sai vị trí'),
  ]);
  const [{ status }] = await driver.reports();
  expect([
    ['published', 1],
    ['rejected', 0],
  ]).toContainEqual([status, (await hazardsAt(report.sighting)).length]);
});
