import { parseSync, types } from '@babel/core';
import { SourceMap } from 'node:module';

const HOST = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[
  process.platform
];
export const HERMESC = `node_modules/hermes-compiler/hermesc/${HOST}/hermesc`;

/** What Node has and Hermes lacks. */
export const LACKING = [
  'Buffer',
  'crypto',
  'structuredClone',
  'TextDecoder',
  'WebAssembly',
  'Array.fromAsync',
  'Array.prototype.toSorted',
  'Intl.DisplayNames',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Map.groupBy',
  'Object.groupBy',
];

function namesUsedBy(node): string[] {
  if (node.callee) return [node.callee.name];
  if (!node.object) return [];
  const [object, member] = [node.object.name, node.property.name];
  return /^(global|globalThis|self|window)$/.test(object)
    ? [member]
    : [object, `${object}.${member}`, `Array.prototype.${member}`];
}

/** Each mention of those in a bundle, as "package or file: name". */
export function findLacking(code: string, map): string[] {
  const sources = new SourceMap(map);
  const found = new Set<string>();
  const tree = parseSync(code, { configFile: false, sourceType: 'script' });
  types.traverseFast(tree, node => {
    const name = namesUsedBy(node).find(used => LACKING.includes(used));
    if (!name) return;
    const { line, column } = node.loc.start;
    const file = sources.findEntry(line - 1, column).originalSource;
    const library = /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(file)?.[1];
    found.add(`${library ?? file}: ${name}`);
  });
  return [...found].sort();
}
