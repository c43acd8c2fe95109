class SharedObject {
  addListener() {}
}

/** `phone.server` answers every request with `{ status, headers, body }`. Nothing reaches a network. */
function fetchModule(phone) {
  phone.server = jest.fn(() => {
    throw new Error('The network is unreachable');
  });
  class NativeResponse extends SharedObject {
    reply;
    get status() {
      return this.reply.status ?? 200;
    }
    get _rawHeaders() {
      return Object.entries(this.reply.headers ?? {});
    }
    async text() {
      return JSON.stringify(this.reply.body);
    }
  }
  class NativeRequest {
    constructor(private response: NativeResponse) {}
    async start(url: string, init) {
      this.response.reply = phone.server(url, init);
    }
  }
  return { NativeRequest, NativeResponse };
}

/** `phone.jpegLength` gives the size of a photo at a width; `phone.bitmaps` counts those not released. */
function imageModule(phone) {
  Object.assign(phone, { bitmaps: 0, jpegLength: width => width });
  function hold(members) {
    phone.bitmaps++;
    return { ...members, release: () => phone.bitmaps-- };
  }
  return {
    manipulate: () =>
      hold({
        resize(size) {
          return Object.assign(this, size);
        },
        async renderAsync() {
          const base64 = 'A'.repeat(phone.jpegLength(this.width));
          return hold({ saveAsync: async () => ({ base64 }) });
        },
      }),
  };
}

/** The object that Expo's native side installs as the global `expo`. */
export const expoGlobal = phone => ({
  EventEmitter: SharedObject,
  NativeModule: SharedObject,
  SharedObject,
  SharedRef: SharedObject,
  modules: {
    ExpoAsset: {},
    ExponentConstants: {},
    ExpoFetchModule: fetchModule(phone),
    ExpoImageManipulator: imageModule(phone),
  },
});
