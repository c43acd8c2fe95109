import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const OUT = 'src/features/legal/libraries.json';

/** A line that names a holder, unlike the sentences about copyright in a licence's own terms. */
const NOTICE =
  /^\s*Copyright (?:\(c\)|©|(?=\d))[\s,]*(.+?)[\s,]*(?:[<(].*)?$/im;
const ORNAMENTS = /[[\]]| ?\p{Regional_Indicator}/gu;

const manifestIn = (
  folder: string,
): { license?: string; dependencies: object } =>
  JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));

/** The licence and copyright holder of each library that the app depends on, where its package says. */
const listLibraries = () =>
  Object.keys(manifestIn('.').dependencies).map(name => {
    const folder = join('node_modules', name);
    const file = readdirSync(folder).find(entry => /^licen[cs]e/i.test(entry));
    const holder =
      file && NOTICE.exec(readFileSync(join(folder, file), 'utf8'))?.[1];
    return {
      name,
      licence: manifestIn(folder).license ?? '',
      holder: holder ? `© ${holder.replace(ORNAMENTS, '')}` : '',
    };
  });

/** Writes the list that the licence screen shows. */
export function writeLicences(): void {
  writeFileSync(OUT, `${JSON.stringify(listLibraries(), null, 2)}\n`);
}
