module.exports = () => globalThis.sampleServer.stop();
