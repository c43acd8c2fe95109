import { Query } from 'firebase-admin/firestore';
import { CALLABLES, visitEveryCallable } from '../../../bench/reports/visit';
import { fieldOverrides, indexes } from '../../../firestore.indexes.json';
import { newSighting } from './people';

// The emulator answers any query; Firestore itself refuses one that has no index.

/** The fields that a query needs in one index: those compared for equality, then the sort. */
function indexFor({ from: [{ collectionId }], where, orderBy = [] }) {
  const filters = where?.compositeFilter?.filters ?? (where ? [where] : []);
  const filtered = filters.map(({ fieldFilter }) => [
    fieldFilter.field.fieldPath,
    'ASCENDING',
  ]);
  const sorted = orderBy.map(({ field, direction }) => [
    field.fieldPath,
    direction,
  ]);
  const fields = [...new Map([...filtered, ...sorted])]
    .filter(([fieldPath]) => fieldPath !== '__name__')
    .map(([fieldPath, order]) => ({ fieldPath, order }));
  return { collectionGroup: collectionId, queryScope: 'COLLECTION', fields };
}

const isExempt = ({ collectionGroup, fields: [{ fieldPath }] }) =>
  fieldOverrides.some(
    exempt =>
      exempt.collectionGroup === collectionGroup &&
      ['*', fieldPath.split('.')[0]].includes(exempt.fieldPath),
  );

test('firestore.indexes.json has exactly the indexes that the callables query by', async () => {
  const sent = jest.spyOn(Query.prototype, 'toProto');
  const visited = new Set();
  await visitEveryCallable(newSighting(), name => visited.add(name));
  expect(visited).toEqual(new Set(Object.keys(CALLABLES)));

  const needed = sent.mock.results.map(({ value }) =>
    indexFor(value.structuredQuery),
  );
  const distinct = list => new Set(list.map(index => JSON.stringify(index)));
  expect(distinct(needed.filter(({ fields }) => fields.length > 1))).toEqual(
    distinct(indexes),
  );
  expect(
    needed.filter(({ fields }) => fields.length === 1).filter(isExempt),
  ).toEqual([]);
});
