import type { ValidRequest } from '../../../src/core/api/contract';
import { ApiError } from '../../../src/core/api/errors';
import type { HazardsDelta } from '../../../src/core/api/roadData';
import { keyAfter, totalBytes, type Head, type Published } from './pages';

type Request = ValidRequest<'hazardsDelta'>;

/** A phone has every change up to version `since`, and this list up to this key. */
interface Position {
  since: number;
  list: 'hazards' | 'log';
  key: string;
}

const logSince = (since: number): Position => ({
  since,
  list: 'log',
  key: keyAfter(since),
});

function positionOf({ sinceVersion: since, cursor }: Request): Position {
  if (!cursor) return logSince(since);
  const [list, key] = cursor.split('/');
  if ((list !== 'hazards' && list !== 'log') || !key) {
    throw new ApiError('invalid_input', 'cursor: not one that was sent');
  }
  return { since, list, key };
}

function canContinue(head: Head, { series }: Request, at: Position): boolean {
  const logKey = at.list === 'log' ? at.key : keyAfter(at.since);
  return (
    (series ?? head.series) === head.series &&
    head.logStart <= logKey &&
    logKey <= keyAfter(head.version)
  );
}

/**
 * The next page for a phone. A first sync walks the current hazards, which may
 * change under it, and then the log from the version at which it began. So it
 * ends at the newest version, and a publish does not make it start again.
 */
export async function nextDelta(
  { head, readPage }: Published,
  request: Request,
): Promise<HazardsDelta> {
  if (head.version === 0) throw new ApiError('no_road_data');
  const asked = positionOf(request);
  const reset = !canContinue(head, request, asked);
  const from: Position = reset
    ? { since: head.version, list: 'hazards', key: '' }
    : asked;

  const [page, ...later] = head[from.list].filter(
    ref => ref.lastKey > from.key,
  );
  const entries = page ? await readPage(page) : [];

  let next: Position | null = null;
  if (page && later.length > 0) {
    next = { ...from, key: page.lastKey };
  } else if (from.list === 'hazards' && from.since < head.version) {
    next = logSince(from.since);
  }

  return {
    series: head.series,
    version: next?.since ?? head.version,
    reset,
    patches: entries.filter(e => e.key > from.key).map(e => e.patch),
    allNew: reset || head.hazards.some(ref => ref.lastKey === from.key),
    cursor: next && `${next.list}/${next.key}`,
    progress: page ? 1 - totalBytes(later) / totalBytes(head[from.list]) : 1,
  };
}
