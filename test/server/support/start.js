const { require: load } = require('tsx/cjs/api');

module.exports = async () => {
  const { startSampleServer } = load('../../emulators/sample.ts', __filename);
  const server = await startSampleServer();
  globalThis.sampleServer = server;
  Object.assign(process.env, server.env, {
    FUNCTIONS_URL: server.functionsUrl,
    FUNCTIONS_LOG: server.logFile,
    ROAD_DATA_DIR: server.dataDir,
  });
};
