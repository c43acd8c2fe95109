import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useImperativeHandle } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { WAITING_FOR_GPS } from '../../../src/core/alerts/types';
import { HAZARD_GRID } from '../../../src/core/geo/grid';
import { distanceM, travel, turnDeg } from '../../../src/core/geo/point';
import { makeHazard } from '../../../src/core/hazards/hazard';
import { DriveBar } from '../../../src/features/drive/components/DriveBar';
import { DrivingView } from '../../../src/features/drive/components/DrivingView';
import { i18n } from '../../../src/i18n';
import { Text } from '../../../src/shared/components/Text';
import { provideServices } from '../../../src/shared/services';
import { useDrive } from '../../../src/store/drive/state';
import { usePermissions } from '../../../src/store/permissions';
import { readHazardCell } from '../../../src/store/roadData';

// Every panel holds text, so the texts that render tell which panels did.
jest.mock('../../../src/shared/components/Text', () => {
  const actual = jest.requireActual('../../../src/shared/components/Text');
  return { ...actual, Text: jest.fn(actual.Text) };
});
jest.mock('../../../src/store/roadData', () => ({
  ...jest.requireActual('../../../src/store/roadData'),
  readHazardCell: jest.fn(),
}));
jest.useFakeTimers();
// The first render compiles much of React Native.
jest.setTimeout(120_000);

const north = metres => travel({ lat: 10.77, lon: 106.7 }, metres, 0);
const cameraAt = (id, metres) =>
  makeHazard({ id, kind: 'camera', subtype: 'red_light', ...north(metres) });
const NEAR = cameraAt('near', 600);
const FAR = cameraAt('far', 6000);

const handle = { moveCamera: jest.fn(), setPuck: jest.fn(), fit: jest.fn() };
const MapView = jest.fn(function StandInMap({ ref }) {
  useImperativeHandle(ref, () => handle);
  return null;
});
const mapProps = () => MapView.mock.lastCall[0];
const cameras = () => handle.moveCamera.mock.calls.map(([camera]) => camera);
const renderedTexts = () =>
  Text.mock.calls.map(([{ children }]) => String(children));

/** Delivers one fix, after forgetting all earlier renders, and lets time pass. */
async function fix(change, seconds = 1) {
  jest.clearAllMocks();
  await act(async () => {
    useDrive.setState(({ state }) => ({
      state: {
        ...state,
        ahead: state.ahead.map(item => ({ ...item })),
        ...change,
      },
    }));
    await jest.advanceTimersByTimeAsync(seconds * 1000);
  });
}

const alerting = metres => [
  { hazard: NEAR, distanceM: metres, alerted: true, sideRoad: false },
];

beforeEach(async () => {
  readHazardCell.mockImplementation(
    async cell => HAZARD_GRID.group([NEAR, FAR]).get(cell) ?? [],
  );
  provideServices({
    MapView,
    clock: { now: () => Date.now(), every: () => () => {} },
    foreground: { get: () => true },
  });
  usePermissions.setState({
    location: 'granted',
    backgroundLocation: 'granted',
  });
  useDrive.setState({
    driving: true,
    state: {
      ...WAITING_FOR_GPS,
      gps: 'good',
      position: north(0),
      headingDeg: 0,
      speedKmh: 40,
      limit: { kmh: 50, source: 'estimate' },
      ahead: alerting(600),
    },
  });
  render(
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <NavigationContainer>
          <DrivingView header={null} footer={<DriveBar />} />
        </NavigationContainer>
      </SafeAreaInsetsContext>
    </I18nextProvider>,
  );
  await fix({}, 3);
});

describe('one fix', () => {
  test('that changes no figure moves the map and renders nothing', async () => {
    await fix({ position: north(3), speedKmh: 40.2, ahead: alerting(597) }, 2);

    expect(renderedTexts()).toEqual([]);
    expect(MapView).not.toHaveBeenCalled();
    expect(distanceM(handle.setPuck.mock.lastCall[0], north(3))).toBeLessThan(
      0.1,
    );
  });

  test('that changes the speed renders only the speed disc', async () => {
    await fix({ position: north(3), speedKmh: 43 });

    expect(renderedTexts()).toEqual(['43', 'km/h']);
  });

  test('that changes a distance renders only the alert card', async () => {
    await fix({ position: north(11), ahead: alerting(589) });

    expect(renderedTexts()).toEqual(['590\u00a0m', 'Camera đèn đỏ']);
  });
});

describe('the marker layer', () => {
  test('does not render on a drive up to a camera and 2 km past it', async () => {
    for (let metres = 25; metres <= 2600; metres += 25) {
      await fix({
        position: north(metres),
        speedKmh: 30 + metres / 30,
        speeding: metres > 700,
        junctionM: 500 - (metres % 500),
        ahead: metres < 600 ? alerting(600 - metres) : [],
      });
      expect(MapView).not.toHaveBeenCalled();
    }
  });

  test('takes in the hazards of a new area, though the map never settles', async () => {
    await fix({ position: north(5000) });

    const ids = mapProps().markers.map(({ id }) => id);
    expect(ids).toContain('far');
    expect(ids).not.toContain('near');
  });
});

describe('the camera', () => {
  test('pulls back and tilts with speed, then eases over a junction', async () => {
    await fix({ speedKmh: 20 }, 3);
    const slow = cameras().pop();
    await fix({ speedKmh: 100 }, 3);
    const fast = cameras().pop();
    await fix({ junctionM: 150 }, 3);
    const pitches = [fast, ...cameras()].map(({ pitchDeg }) => pitchDeg);
    const steps = pitches.slice(1).map((pitch, i) => pitches[i] - pitch);

    expect(fast.zoom).toBeLessThan(slow.zoom - 1);
    expect(fast.pitchDeg).toBeGreaterThan(slow.pitchDeg + 10);
    expect(pitches.at(-1)).toBeLessThan(slow.pitchDeg - 10);
    expect(Math.max(...steps)).toBeLessThan(3);
  });

  test('turns through north the short way', async () => {
    await fix({ headingDeg: 340 }, 2);
    await fix({ headingDeg: 20 }, 2);

    const offNorth = cameras().map(({ headingDeg }) =>
      Math.abs(turnDeg(0, headingDeg)),
    );
    expect(Math.max(...offNorth)).toBeLessThanOrEqual(20.01);
    expect(cameras().pop().headingDeg).toBeCloseTo(20);
  });

  describe('after a pan', () => {
    beforeEach(() =>
      act(() => screen.UNSAFE_getByType(MapView).props.onGesture()),
    );

    test('stays put, and comes back by itself while the vehicle moves', async () => {
      await fix({ position: north(20) }, 11);
      expect(handle.setPuck).toHaveBeenCalled();
      expect(cameras()).toEqual([]);

      await fix({ position: north(140) }, 2);
      expect(distanceM(cameras().pop().centre, north(140))).toBeLessThan(0.1);
    });

    test('waits for the button while the vehicle is parked', async () => {
      await fix({ speedKmh: 0 }, 60);
      await fix({ position: north(1) });
      expect(cameras()).toEqual([]);

      fireEvent.press(screen.getByLabelText('Về vị trí của tôi'));
      expect(distanceM(cameras().pop().centre, north(1))).toBeLessThan(1);
    });
  });
});
