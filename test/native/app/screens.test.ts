import { Platform } from 'react-native';
import { t } from '../../../src/i18n';
import { approachCamera, setUpDriver } from '../phone/driver';
import { CAMERA, DESTINATION, FUEL_STOP, REPORT, ROUTE } from '../phone/server';
import { renderApp } from './renderApp';

beforeEach(() => setUpDriver(phone));

async function renderWithPosition() {
  const app = await renderApp();
  await app.runAction(() => approachCamera(phone, 900, 870));
  return app;
}

async function renderRouteComparison() {
  const app = await renderWithPosition();
  await app.pressControl(t('map.search'));
  await app.enterText(t('search.label'), 'cho ba chieu');
  await app.pressControl(DESTINATION.name);
  await app.pressControl(t('search.place.route'));
  return app;
}

async function renderSignedInSettings() {
  const app = await renderWithPosition();
  await app.pressControl(t('settings.title'));
  await app.pressControl(t('account.signIn.title'));
  await app.pressControl(t('account.signIn.google'));
  return app;
}

test('a link that launches a new installation opens after onboarding', async () => {
  phone.databases.vunglai.clear();
  phone.permissions = {};
  phone.launchLink = 'geo:10.7769,106.7009';
  const app = await renderApp();
  await app.pressControl(t('onboarding.welcome.start'));
  await app.pressControl(t('vehicles.car_under9.name'), 'radio');
  await app.pressControl(t('onboarding.next'));
  await app.pressControl(t('onboarding.location.allow'));
  expect(app.getRouteName()).toBe('Onboarding');

  await app.pressControl(t('onboarding.finish'));
  expect(app.getRouteName()).toBe('Place');
});

test('the driving view shows the alert card', async () => {
  const app = await renderApp();
  await app.pressControl(t('map.drive'));
  await app.runAction(() => approachCamera(phone, 640, 580));
  expect(app.screen.getAllByText('Camera phạt nguội')).toHaveLength(1);
});

test('a marker press opens the hazard sheet', async () => {
  const app = await renderWithPosition();
  const [map] = app.findHostViews(/MapView$/);
  await app.runAction(() =>
    map.props.onMarkerPress({ nativeEvent: { id: CAMERA.id } }),
  );
  expect(app.screen.getAllByText(t('map.hazard.survey'))).toHaveLength(1);
});

test('a search leads to navigation', async () => {
  const app = await renderRouteComparison();
  await app.pressControl(t('trip.compare.start'));
  await app.runAction(() => approachCamera(phone, 820, 790));
  expect(app.screen.getAllByText(ROUTE.steps[1].instructionVi)).toHaveLength(1);
});

test('a planned route lists its stops', async () => {
  const app = await renderRouteComparison();
  await app.pressControl(t('trip.stops.add'));
  expect(app.screen.getAllByText(FUEL_STOP.name)).toHaveLength(1);
});

test('Settings opens each of its subscreens', async () => {
  const app = await renderSignedInSettings();
  const routeNamesByLabel = {
    [t('vehicles.car_under9.name')]: 'Vehicle',
    [t('reports.mine.title')]: 'MyReports',
    [t('legal.privacy.title')]: 'Privacy',
    [t('legal.licences.title')]: 'Licences',
  };
  for (const [label, routeName] of Object.entries(routeNamesByLabel)) {
    await app.pressControl(label);
    expect(app.getRouteName()).toBe(routeName);
    await app.pressControl(t('common.back'));
  }
});

test('a moderator opens a report from the queue', async () => {
  const app = await renderSignedInSettings();
  await app.pressControl(t('reports.queue.title'));
  await app.pressControl('Camera đèn đỏ');
  expect(app.screen.getAllByText(REPORT.note)).toHaveLength(1);
});

test('leaving an edited report asks for confirmation', async () => {
  const app = await renderSignedInSettings();
  await app.pressControl(t('common.back'));
  await app.pressControl(t('map.report'));
  await app.pressControl(t('reports.quick.more'));
  await app.pressControl('Camera đèn đỏ');
  await app.enterText(t('reports.form.note'), REPORT.note);
  await app.pressControl(t('common.back'));
  expect(app.screen.getAllByText(t('reports.discard.title'))).toHaveLength(1);
});

if (Platform.OS === 'android') {
  const pressBackButton = app =>
    app.runAction(() => phone.emit('hardwareBackPress'));

  test('the back button closes the layers sheet', async () => {
    const app = await renderApp();
    await app.pressControl(t('map.layers.title'));
    expect(app.screen.getAllByText(t('map.layers.theme'))).toHaveLength(1);
    await pressBackButton(app);
    expect(app.screen.queryByText(t('map.layers.theme'))).toBeNull();
  });

  test('the back button asks before it ends navigation', async () => {
    const app = await renderRouteComparison();
    await app.pressControl(t('trip.compare.start'));
    await pressBackButton(app);
    expect(app.screen.getAllByText(t('trip.navigation.endTitle'))).toHaveLength(
      1,
    );
  });
}
