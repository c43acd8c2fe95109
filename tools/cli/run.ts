import type { Command } from 'commander';

/** Runs a command. A failure prints its message to standard error and exits non-zero. */
export function run(command: Command): void {
  command.parseAsync().catch((error: Error) => {
    console.error(error.message);
    process.exit(1);
  });
}
