import { startSampleServer } from '../../emulators/sample';

export default async function start() {
  const server = await startSampleServer();
  globalThis.sampleServer = server;
  Object.assign(process.env, server.env, {
    FUNCTIONS_URL: server.functionsUrl,
    FUNCTIONS_LOG: server.logFile,
    ROAD_DATA_DIR: server.dataDir,
  });
}
