import { best, type Clue } from './clue';
import { findCoordinates } from './coordinates';
import { readLink } from './links';
import { findPlusCode } from './plusCode';

const SCHEME = String.raw`[a-z][a-z\d]*://|(?:geo|google\.navigation|javascript|data|tel|mailto):(?! )`;
/** Without a scheme only these endings count, so that `TP.HCM/Q1` stays an address. */
const BARE_HOST = String.raw`(?:[a-z\d-]+\.){1,4}(?:com|net|org|vn|app|apple|at|co|codes|gl|google|ly|me)[/?]`;
/** Apps leave spaces unescaped in a `geo:` name, after the comma of a pair, and in a `(Label)`. */
const LINK = new RegExp(
  String.raw`(?<![\w-])(?:(?:geo:[^\s?]*\?|google\.navigation:)q=[a-zÀ-ỹ][^\n:]*$|(?:${SCHEME}|${BARE_HOST})(?:(?<=\d) ?\([^()\n]{1,200}\)|(?<=\d,) (?=-?\d+\.\d)|[^\s<>])*)`,
  'gim',
);

/** Drops the punctuation of the sentence round a link. */
function trimLink(link: string): string {
  const closers = link.includes('(') ? '.,;!?"\'”]' : '.,;!?"\'”])';
  let end = link.length;
  while (closers.includes(link[end - 1]!)) end--;
  return link.slice(0, end);
}

/** The surest link, coordinates or plus code anywhere in a text; null if it holds none. */
export function readMessage(text: string): Clue | null {
  const links = (text.match(LINK) ?? []).map(link => readLink(trimLink(link)));
  // Numbers inside a link that we cannot read could mean anything.
  const prose = text.replace(LINK, '\n');
  return best(...links, findCoordinates(prose), findPlusCode(prose));
}
