import { Command, InvalidArgumentError } from 'commander';
import { run } from '../tools/cli/run';
import { startPreview, type PreviewOptions } from './server/start';

function parsePort(text: string): number {
  const port = Number(text);
  if (Number.isInteger(port) && port >= 0 && port < 65_536) return port;
  throw new InvalidArgumentError('Expected an integer from 0 to 65535.');
}

run(
  new Command('dev')
    .description(
      'Serves the app in a phone frame beside a drive simulator, against the Firebase emulators.',
    )
    .option(
      '--osm <file>',
      'an .osm.pbf or OSM XML file, in place of the sample region',
    )
    .option('--survey <csv...>', 'survey sheets to publish with it')
    .option(
      '--port <number>',
      'the port to serve on; 0 selects a free one',
      parsePort,
      5173,
    )
    .option('--bundled', 'serve a production bundle, with no hot reload')
    .action(async (options: PreviewOptions) => {
      let stop = async () => {};
      for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
        process.on(signal, () => stop().finally(() => process.exit()));
      }
      const preview = await startPreview(options);
      stop = preview.stop;
      console.log(`\nVững Lái is at ${preview.url}`);
      console.error(
        `The emulators log to ${preview.logFile}. Ctrl-C ends all of it.`,
      );
    }),
);
