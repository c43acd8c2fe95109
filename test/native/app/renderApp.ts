const WINDOW_FRAME = { x: 0, y: 0, width: 390, height: 844 };
const SAFE_AREA_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

/** Returns the strings under `node` that have no Text ancestor. React Native cannot render them. */
function findRawText(node): string[] {
  if (typeof node === 'string') return [node];
  if (node.type === 'Text') return [];
  return node.children.flatMap(findRawText);
}

/**
 * Runs index.js and renders the component that it registers. Every returned action
 * fails on a console error or on raw text.
 */
export async function renderApp() {
  const { createElement } = require('react');
  const { AppRegistry, Dimensions, UIManager } = require('react-native');
  const {
    act,
    fireEvent,
    render,
  } = require('@testing-library/react-native/pure');

  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation()
    .mockClear();
  UIManager.hasViewManagerConfig.mockReturnValue(true);
  Dimensions.set({ window: { ...WINDOW_FRAME, scale: 3, fontScale: 1 } });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../../index');
  await pass();
  const [, getComponent] = registerComponent.mock.lastCall;
  const screen = render(createElement(getComponent()));

  const findHostViews = (name: RegExp) =>
    screen.UNSAFE_root.findAll(
      ({ type }) => typeof type === 'string' && name.test(type),
    );

  const readyMaps = new WeakSet();
  function initializeNewMaps() {
    for (const map of findHostViews(/MapView$/)) {
      if (readyMaps.has(map)) continue;
      readyMaps.add(map);
      map.props.onLayout({ nativeEvent: { layout: WINDOW_FRAME } });
      map.props.onMapReady({ nativeEvent: {} });
    }
  }

  async function runAction(action: () => unknown) {
    await act(async () => void (await action()));
    await act(() => pass(500));
    await act(() => pass(500));
    await act(async () => initializeNewMaps());
    expect(consoleError.mock.calls).toEqual([]);
    expect(findRawText(screen.UNSAFE_root)).toEqual([]);
  }

  await runAction(() =>
    fireEvent(findHostViews(/SafeAreaProvider$/)[0], 'insetsChange', {
      nativeEvent: { insets: SAFE_AREA_INSETS, frame: WINDOW_FRAME },
    }),
  );

  return {
    screen,
    findHostViews,
    runAction,
    pressControl: (name: string | RegExp, role = 'button') =>
      runAction(() => fireEvent.press(screen.getByRole(role, { name }))),
    enterText: (label: string, text: string) =>
      runAction(() => fireEvent.changeText(screen.getByLabelText(label), text)),
    getRouteName: () =>
      require('../../../src/shared/navigation').navigationRef.getCurrentRoute()
        .name,
  };
}
