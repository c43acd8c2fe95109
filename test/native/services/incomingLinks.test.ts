import { Platform } from 'react-native';

const MESSAGE =
  'Chợ Bến Thành & 100% #1\nhttps://maps.app.goo.gl/a?g_st=b QPG2+Q9';

async function subscribe() {
  const texts = [];
  const stop = load('incomingLinks').incomingLinks.subscribe(text =>
    texts.push(text),
  );
  await pass();
  return { texts, stop };
}

test.each([
  [`vunglai://place?q=${encodeURIComponent(MESSAGE)}`, MESSAGE],
  ['vunglai://place?q=7P28QPG2+Q9', '7P28QPG2+Q9'],
  ['vunglai://place?ll=10.7,106.7', 'vunglai://place?ll=10.7,106.7'],
  // React Native's own URL throws on each of these.
  ['vunglai://place?q=50%', '50%'],
  ['geo:10.7,106.7?q=Kho #2', 'geo:10.7,106.7?q=Kho #2'],
])('%s arrives on a cold start and on a warm one', async (url, text) => {
  phone.launchLink = url;
  const { texts } = await subscribe();
  phone.emit('url', { url });
  expect(texts).toEqual([text, text]);
});

test('nothing arrives from a plain launch, a sign-in, or after unsubscribing', async () => {
  const { texts, stop } = await subscribe();
  phone.emit('url', {
    url: 'com.googleusercontent.apps.1:/oauth2callback?code=1',
  });
  stop();
  phone.emit('url', { url: 'geo:10.7,106.7' });
  expect(texts).toEqual([]);
});

if (Platform.OS === 'ios') {
  test('what the share extension left arrives once, at launch or on return', async () => {
    const returnToApp = async () => {
      ['background', 'inactive', 'active'].forEach(phone.setAppState);
      await pass();
    };
    phone.sharedText = 'Vũng Tàu';
    const { texts } = await subscribe();
    await returnToApp();
    phone.sharedText = MESSAGE;
    await returnToApp();
    expect(texts).toEqual(['Vũng Tàu', MESSAGE]);
  });
}
