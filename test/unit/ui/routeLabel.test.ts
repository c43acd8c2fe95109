import { getRouteLabel } from '../../../src/features/routes/routeLabel';

function getLabels(...timesS) {
  const routes = timesS.map(timeS => ({ timeS }));
  return routes.map(route => getRouteLabel(route, routes).text);
}

test('the extra time is the difference between the displayed durations', () => {
  const [, slowerLabel] = getLabels(13.4 * 60, 14.6 * 60);

  expect(slowerLabel).toMatch(/^Thêm 2\sphút$/);
});

test('a route with the same displayed duration is labelled as similar', () => {
  expect(getLabels(1070, 1090)).toEqual(['Nhanh nhất', 'Tương đương']);
});

test('a first route that is not the fastest is labelled as recommended', () => {
  expect(getLabels(900, 800)).toEqual(['Đề xuất', 'Nhanh nhất']);
});
