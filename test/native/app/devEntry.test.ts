import { getSpokenTexts, setUpDriver } from '../phone/driver';

async function launchDevEntry() {
  const { DevSettings } = require('react-native');
  const addMenuItem = jest.spyOn(DevSettings, 'addMenuItem');
  require('../../../dev/phone');
  await pass(1000);
  return { menuItems: Object.fromEntries(addMenuItem.mock.calls) };
}

beforeEach(() => setUpDriver(phone));

test('the dev entry sends callables to the dev server', async () => {
  await launchDevEntry();
  expect(phone.server).toHaveBeenCalledWith(
    'http://localhost:5173/callables/hazardsDelta',
    expect.anything(),
  );
});

test('the developer menu controls the drive simulator', async () => {
  const { menuItems } = await launchDevEntry();
  const { DRIVES } = require('../../../dev/sample/drives');
  menuItems[`Drive: ${DRIVES.camera.title}`]();
  await pass(15_000);
  menuItems['Lose or regain GPS']();
  await pass(30_000);
  expect(getSpokenTexts(phone)).toEqual(['Mất tín hiệu định vị.']);
});
