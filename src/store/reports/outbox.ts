import { nanoid } from 'nanoid/non-secure';
import pLimit from 'p-limit';
import { errorCodeOf, type ErrorCode } from '../../core/api/errors';
import type { Report, Sighting } from '../../core/api/reports';
import { services } from '../../shared/services';
import { callAsUser, currentUserId } from '../account/state';
import { createStored } from '../stored';
import { deleteReport, myReports } from './myReports';

/** A photo nearly fills a storage row, so each has its own. */
const PHOTO_ROW = 'outbox-photo:1:';

/** These say nothing against the report, so it is sent again without asking. */
const PASSING: readonly ErrorCode[] = [
  'offline',
  'timeout',
  'internal',
  'rate_limited',
  'sign_in_required',
];

export interface Draft {
  sighting: Sighting;
  note: string;
  photo: string | null;
}

export interface Unsent extends Omit<Report, 'id' | 'status' | 'rejectReason'> {
  ownerId: string;
  /** Why the server turned it down. It then waits for the driver to resend or discard it. */
  refusal: ErrorCode | null;
}

/** Oldest first. A report leaves only once the server has confirmed it. */
export const useOutbox = createStored<{ reports: Unsent[] }>(
  { name: 'outbox', version: 1 },
  { reports: [] },
);

const inTurn = pLimit(1);

export function discardWhere(unwanted: (report: Unsent) => boolean): void {
  useOutbox.setState(({ reports }) => ({
    reports: reports.filter(report => !unwanted(report)),
  }));
}

export const discardUnsent = (clientId: string): void =>
  discardWhere(report => report.clientId === clientId);

function setRefusal(clientId: string, refusal: ErrorCode | null): void {
  useOutbox.setState(({ reports }) => ({
    reports: reports.map(report =>
      report.clientId === clientId ? { ...report, refusal } : report,
    ),
  }));
}

async function send(report: Unsent): Promise<void> {
  const { clientId, ownerId, sighting, note } = report;
  const [photo] = await services().storage.read([PHOTO_ROW + clientId]);
  if (ownerId !== currentUserId()) return;
  const request = { clientId, sighting, note, photo };
  const sent = await callAsUser('submitReport', request);
  myReports.update(items => [
    sent,
    ...items.filter(({ id }) => id !== sent.id),
  ]);
  const deletedMeanwhile = useOutbox
    .getState()
    .reports.every(other => other.clientId !== clientId);
  if (deletedMeanwhile) await deleteReport(sent.id);
  else discardUnsent(clientId);
}

const nextToSend = () =>
  useOutbox
    .getState()
    .reports.find(
      ({ ownerId, refusal }) => ownerId === currentUserId() && !refusal,
    );

/** The server knows a report by its client id, so one whose answer was lost is stored once. */
export const sendOutbox = (): Promise<void> =>
  inTurn(async () => {
    for (let next = nextToSend(); next; next = nextToSend()) {
      const failure = await send(next).then(() => null, errorCodeOf);
      if (failure === null) continue;
      if (PASSING.includes(failure)) return;
      // It had arrived after all, and was then deleted on another phone.
      if (failure === 'not_found') discardUnsent(next.clientId);
      else setRefusal(next.clientId, failure);
    }
  });

/** Resolves once the report is on the phone; rejects when there is no room for its photo. */
export async function queueReport(
  ownerId: string,
  { sighting, note, photo }: Draft,
): Promise<void> {
  const clientId = nanoid();
  if (photo) await services().storage.write({ [PHOTO_ROW + clientId]: photo });
  const report: Unsent = {
    clientId,
    ownerId,
    sighting,
    note,
    hasPhoto: photo !== null,
    createdAt: Date.now(),
    refusal: null,
  };
  useOutbox.setState(({ reports }) => ({ reports: [...reports, report] }));
  void sendOutbox();
}

export function resend(clientId: string): Promise<void> {
  setRefusal(clientId, null);
  return sendOutbox();
}

/** However a report leaves the outbox, an account's deletion included, its photo goes too. */
export function dropPhotosWithTheirReports(): void {
  useOutbox.subscribe((now, before) => {
    const kept = new Set(now.reports.map(report => report.clientId));
    const rows = before.reports
      .filter(report => report.hasPhoto && !kept.has(report.clientId))
      .map(report => PHOTO_ROW + report.clientId);
    if (rows.length > 0) void services().storage.remove(rows);
  });
}
