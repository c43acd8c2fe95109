import { spawnSync } from 'node:child_process';
import which from 'which';

export function checkPrerequisites(): void {
  if (!which.sync('firebase', { nothrow: true })) {
    throw new Error(
      'The Firebase CLI is not on PATH: install it with "npm install -g firebase-tools@14".',
    );
  }
  // macOS has a `java` on PATH even with no Java installed, so run it.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error(
      'Java is not on PATH: install Java 17 or later for the Firestore emulator.',
    );
  }
}
