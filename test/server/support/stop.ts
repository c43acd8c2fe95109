export default () => globalThis.sampleServer.stop();
