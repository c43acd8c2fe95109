import fc from 'fast-check';
import { DEFAULT_SETTINGS } from '../../../src/core/settings/settings';
import {
  EMPTY_HISTORY,
  historySchema,
  mergeHistories,
  withoutSearches,
  withSearch,
} from '../../../src/core/sync/history';
import { settingsChange } from '../../../src/core/sync/settingsChange';
import {
  mergeStamped,
  NOTHING_SET,
  withChange,
} from '../../../src/core/sync/stamped';

const searchFor = (name, id, at) => ({
  id: String(id),
  at,
  query: '',
  place: { lat: 10, lon: 106, name: String(name), address: '' },
});
const names = history => history.searches.map(search => search.place.name);

const steps = (places, maxLength) =>
  fc.array(
    fc.record({
      phone: fc.nat(2),
      act: fc.oneof(
        { weight: 24, arbitrary: fc.constant('search') },
        {
          weight: 8,
          arbitrary: fc.constantFrom('remove', 'sync', 'lose the answer'),
        },
        { weight: 1, arbitrary: fc.constant('clear') },
      ),
      pick: fc.nat(places - 1),
    }),
    { maxLength, size: 'max' },
  );

/** Three phones, whose clocks are hours apart, act and sync in any order, and then all sync. */
function play(script) {
  const phones = [EMPTY_HISTORY, EMPTY_HISTORY, EMPTY_HISTORY];
  let server = EMPTY_HISTORY;
  const searched = [];
  const deleted = [];
  const finish = [0, 1, 2, 0, 1].map(phone => ({ phone, act: 'sync' }));

  [...script, ...finish].forEach(({ phone, act, pick }, step) => {
    const history = phones[phone];
    if (act === 'search') {
      searched.push(String(pick));
      phones[phone] = withSearch(
        history,
        searchFor(pick, step, phone * 1e7 + step),
      );
    } else if (act === 'remove' || act === 'clear') {
      const gone = history.searches.filter(
        (_, i, all) => act === 'clear' || i === pick % all.length,
      );
      deleted.push(...gone);
      phones[phone] = withoutSearches(history, search => gone.includes(search));
    } else {
      server = mergeHistories(server, historySchema.parse(history));
      if (act === 'sync') phones[phone] = mergeHistories(server, history);
    }
  });
  return { phones, server, searched, deleted };
}

describe('history', () => {
  test('keeps the last 50, one for each place', () => {
    const history = [...Array(60).keys(), 30].reduce(
      (before, name, i) => withSearch(before, searchFor(name, i, 1000)),
      EMPTY_HISTORY,
    );
    expect(new Set(names(history)).size).toBe(50);
    expect([0, 1, 49].map(i => names(history)[i])).toEqual(['30', '59', '10']);
  });

  test('a deleted search leaves no trace of its place', () => {
    const history = withSearch(EMPTY_HISTORY, searchFor('Bệnh viện', 'a', 1));
    expect(withoutSearches(history, () => true)).toEqual({
      searches: [],
      removed: [{ id: 'a', at: 1 }],
      horizon: 0,
    });
  });

  test.each([8, 500])(
    'phones agree, and no deleted search returns, among %i places',
    places => {
      fc.assert(
        fc.property(steps(places, 600), script => {
          const { phones, server, deleted } = play(script);
          expect(phones).toEqual([server, server, server]);
          expect(
            server.searches.filter(({ id }) =>
              deleted.some(gone => gone.id === id),
            ),
          ).toEqual([]);
        }),
        { numRuns: 15 },
      );
    },
  );

  test('a place that nobody deleted is never lost', () => {
    fc.assert(
      fc.property(steps(50, 150), script => {
        const { server, searched, deleted } = play(script);
        const kept = searched.filter(
          name => !deleted.some(gone => gone.place.name === name),
        );
        expect(names(server)).toEqual(expect.arrayContaining(kept));
      }),
    );
  });
});

describe('settings and saved places', () => {
  test('a change wins over the value it replaced, even from a phone whose clock is behind', () => {
    const server = withChange(NOTHING_SET, { home: 'old' }, 9000);
    const phone = withChange(server, { home: null }, 1000);
    expect(mergeStamped(server, phone).values).toEqual({ home: null });
  });

  test("a vehicle chosen on one phone does not get another's height", () => {
    const edit = (change, at) =>
      withChange(
        NOTHING_SET,
        settingsChange(DEFAULT_SETTINGS, { ...DEFAULT_SETTINGS, ...change }),
        at,
      );
    const merged = mergeStamped(
      edit({ heightM: 2.4, speechRate: 1.2 }, 1),
      edit({ vehicle: 'truck_heavy' }, 2),
    );
    expect(merged.values).toMatchObject({
      vehicle: 'truck_heavy',
      heightM: null,
      speechRate: 1.2,
    });
  });
});
