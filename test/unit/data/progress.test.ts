import { PassThrough } from 'node:stream';
import { startProgress } from '../../../tools/cli/progress';

jest.useFakeTimers();

let logStream: PassThrough;
beforeEach(() => {
  logStream = new PassThrough({ encoding: 'utf8' });
  jest.spyOn(process, 'stderr', 'get').mockReturnValue(logStream);
});
afterEach(() => jest.restoreAllMocks());

/** Advances the clock without running timers, as synchronous work does. */
const blockEventLoop = (durationMs: number) =>
  jest.setSystemTime(Date.now() + durationMs);

test('a task that ends within a second logs nothing', () => {
  const progress = startProgress('Reading', 100);
  blockEventLoop(1000);
  progress.update(100);
  progress.stop();
  expect(logStream.read()).toBeNull();
});

test('synchronous work logs its percentage every 10 s', () => {
  const progress = startProgress('Reading', 100);
  for (const done of [10, 20, 30, 40, 50]) {
    blockEventLoop(5000);
    progress.update(done);
  }
  expect(logStream.read().match(/\d+%/g)).toEqual(['10%', '30%', '50%']);
  progress.stop();
});
