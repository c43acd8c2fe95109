import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';
import { dependencies, version } from '../../functions/package.json';

export const ROOT = join(__dirname, '../..');

export const CODEBASES = ['api', 'geo'] as const;
type Codebase = (typeof CODEBASES)[number];

type Package = keyof typeof dependencies;

/** What the host must find installed, and native code. Everything else is bundled. */
const FIREBASE: Package[] = ['firebase-admin', 'firebase-functions'];
const INSTALLED: Record<Codebase, Package[]> = {
  api: FIREBASE,
  geo: [...FIREBASE, '@valhallajs/valhallajs', 'libsql'],
};

/** Writes a codebase's index.js and package.json into a folder. */
export async function bundleCodebase(
  codebase: Codebase,
  dir: string,
): Promise<void> {
  const installed = INSTALLED[codebase];
  await build({
    entryPoints: [join(ROOT, 'functions/src', `${codebase}.ts`)],
    outfile: join(dir, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: installed,
    logLevel: 'silent',
  });
  const manifest = {
    name: `vung-lai-${codebase}`,
    version,
    private: true,
    main: 'index.js',
    dependencies: Object.fromEntries(
      installed.map(name => [name, dependencies[name]]),
    ),
  };
  await writeFile(join(dir, 'package.json'), JSON.stringify(manifest, null, 2));
}
