const CENTRE = { lat: 10.7769, lon: 106.7009 };
const CENTER = { latitude: 10.7769, longitude: 106.7009 };
const CAMERA = {
  id: 'c1',
  ...CENTRE,
  icon: 'camera_monitoring',
  label: 'Camera',
};

/** Renders down to the library's native views, and records the commands sent to them. */
function mount(props = {}) {
  const { createElement, createRef, act } = require('react');
  require('react-native').UIManager.hasViewManagerConfig.mockReturnValue(true);
  const commands = [];
  jest.doMock('react-native/Libraries/ReactNative/RendererProxy', () => ({
    findNodeHandle: () => 1,
    dispatchCommand: (_, name, [json, ...rest]) =>
      commands.push([name, JSON.parse(json), ...rest]),
  }));

  const ref = createRef();
  const element = createElement(load('map/GoogleMap').GoogleMap, {
    ref,
    layer: 'standard',
    night: false,
    initialCamera: { centre: CENTRE, zoom: 15, headingDeg: 0, pitchDeg: 0 },
    padding: { top: 100, right: 44, bottom: 188, left: 100 },
    markers: [],
    lines: [],
    ...props,
  });
  let tree;
  act(() => void (tree = require('react-test-renderer').create(element)));
  const views = (name: RegExp) =>
    tree.root
      .findAll(({ type }) => typeof type === 'string' && name.test(type))
      .map(view => view.props);
  const map = () => views(/MapView$/)[0];
  const send = (event, nativeEvent = {}) =>
    act(async () => map()[event]({ nativeEvent }));
  async function makeReady() {
    await send('onLayout', { layout: { width: 400, height: 800 } });
    await send('onMapReady');
  }
  return { handle: ref.current, commands, views, map, send, makeReady, act };
}

test('satellite is Google’s hybrid, unpainted; the standard map is painted for day or night', () => {
  const { land } = require('../../../src/shared/constants/theme').mapColors
    .night;
  const look = props => {
    const { mapType, customMapStyleString } = mount(props).map();
    return [mapType, customMapStyleString.includes(land)];
  };
  expect(look({ layer: 'satellite', night: true })).toEqual(['hybrid', false]);
  expect(look({ night: true })).toEqual(['standard', true]);
  expect(look({ night: false })).toEqual(['standard', false]);
});

test('moves made before the map is ready take effect together when it is', async () => {
  const { handle, commands, makeReady } = mount();
  handle.moveCamera({ centre: CENTRE, zoom: 12 }, 800);
  handle.moveCamera({ zoom: 17 }, 800);
  expect(commands).toEqual([]);
  await makeReady();
  expect(commands).toEqual([['setCamera', { center: CENTER, zoom: 17 }]]);
});

test('a map that is rebuilt gets its last moves again, unless the driver has moved it since', async () => {
  const { handle, commands, send, makeReady } = mount();
  await makeReady();
  handle.moveCamera({ centre: CENTRE }, 0);
  handle.moveCamera({ zoom: 17 }, 800);
  await send('onMapReady');
  await send('onRegionChangeStart', { isGesture: true });
  await send('onMapReady');
  expect(commands.slice(2)).toEqual([
    ['setCamera', { center: CENTER, zoom: 17 }],
  ]);
});

test('a duration of 0 jumps, and any other animates', async () => {
  const { handle, commands, makeReady } = mount();
  await makeReady();
  handle.moveCamera({ headingDeg: 0 }, 0);
  handle.moveCamera({ pitchDeg: 45 }, 800);
  expect(commands).toEqual([
    ['setCamera', { heading: 0 }],
    ['animateCamera', { pitch: 45 }, 800],
  ]);
});

test.each([
  // The padding leaves 256 by 512 points, and the world is 256 points square at zoom 0.
  ['a wide area', { south: -1, north: 1, west: 0, east: 45 }, 3],
  ['a tall area', { south: -85.0511, north: 85.0511, west: 22, east: 23 }, 1],
  ['a single point', { south: 0, north: 0, west: 22.5, east: 22.5 }, 17],
])('fits %s inside the padding, north up and flat', async (_, bounds, zoom) => {
  const { handle, commands, makeReady } = mount();
  handle.moveCamera({ pitchDeg: 45 }, 0);
  handle.fit(bounds);
  await makeReady();
  const center = { latitude: expect.closeTo(0), longitude: 22.5 };
  expect(commands).toEqual([
    ['setCamera', { center, zoom: expect.closeTo(zoom), heading: 0, pitch: 0 }],
  ]);
});

test('the puck moves and turns without rendering the other markers', async () => {
  const { handle, views, makeReady, act } = mount({ markers: [CAMERA] });
  await makeReady();
  const [before] = views(/Marker$/);
  expect(before).toMatchObject({
    [phone.os === 'ios' ? 'icon' : 'image']: {
      testUri: expect.stringContaining(CAMERA.icon),
    },
    tracksViewChanges: false,
  });

  act(() => handle.setPuck({ ...CENTRE, headingDeg: 90 }));
  const [puck, after] = views(/Marker$/);
  expect(puck).toMatchObject({ coordinate: CENTER, rotation: 90, flat: true });
  expect(after).toBe(before);
  act(() => handle.setPuck(null));
  expect(views(/Marker$/)).toEqual([before]);
});

test('the chosen route lies over the other, which a tap picks', async () => {
  const onLinePress = jest.fn();
  const line = (id, selected) => ({ id, selected, points: [CENTRE, CENTRE] });
  const { views, makeReady } = mount({
    lines: [line('a', true), line('b', false)],
    onLinePress,
  });
  await makeReady();
  const [chosenCasing, , , other] = views(/Polyline$/);
  expect(chosenCasing.zIndex).toBeGreaterThan(other.zIndex);
  other.onPress();
  expect(onLinePress).toHaveBeenCalledWith('b');
});

test('reports the driver’s own touches, and where the view came to rest', async () => {
  const heard = {
    onGesture: jest.fn(),
    onMarkerPress: jest.fn(),
    onLongPress: jest.fn(),
    onSettle: jest.fn(),
  };
  const { send, makeReady } = mount({ markers: [CAMERA], ...heard });
  phone.native.RNMapsAirModule.getCamera.mockResolvedValue({
    center: CENTER,
    zoom: 14,
  });
  await makeReady();
  await send('onRegionChangeStart', { isGesture: false });
  await send('onRegionChangeStart', { isGesture: true });
  await send('onMarkerPress', { id: 'unknown' });
  await send('onMarkerPress', { id: CAMERA.id });
  await send('onLongPress', { coordinate: CENTER });
  await send('onRegionChangeComplete', { region: {} });
  expect(heard.onGesture).toHaveBeenCalledTimes(1);
  expect(heard.onMarkerPress.mock.calls).toEqual([[CAMERA.id]]);
  expect(heard.onLongPress).toHaveBeenCalledWith(CENTRE);
  expect(heard.onSettle).toHaveBeenCalledWith({ centre: CENTRE, zoom: 14 });
});

test('reports a programmatic move as settled without querying the native camera', async () => {
  const onSettle = jest.fn();
  const { handle, send, makeReady } = mount({ onSettle });
  await makeReady();
  handle.moveCamera({ centre: CENTRE, zoom: 17 }, 0);
  await send('onRegionChangeComplete', { region: {} });
  expect(onSettle).toHaveBeenCalledWith({ centre: CENTRE, zoom: 17 });
  expect(phone.native.RNMapsAirModule.getCamera).not.toHaveBeenCalled();
});
