import type { ResponseOf, ValidRequest } from '../../../src/core/api/contract';
import type { RoadCellReply } from '../../../src/core/api/roadData';
import type { RoadCells } from '../dataset';

/** Gzipped, this arrives within the app's 10 s at 200 kbit/s. */
const REPLY_BYTES = 400_000;

export function answerCells(
  source: Pick<RoadCells, 'get'>,
  request: ValidRequest<'roadCells'>,
): ResponseOf<'roadCells'> {
  const cells: RoadCellReply[] = [];
  let bytes = 0;
  for (const { cell, hash } of request.cells) {
    const current = source.get(cell);
    const text = current && current.hash !== hash ? current.text : null;
    bytes += Buffer.byteLength(text ?? '');
    if (bytes > REPLY_BYTES && cells.length > 0) break;
    cells.push({ cell, hash: current?.hash ?? null, text });
  }
  return { cells };
}
