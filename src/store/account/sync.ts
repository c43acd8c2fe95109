import { dequal } from 'dequal';
import pLimit from 'p-limit';
import { create } from 'zustand';
import { CONSENT_TEXT_VERSION } from '../../core/api/account';
import { errorCodeOf, type ErrorCode } from '../../core/api/errors';
import { DEFAULT_SETTINGS, type Settings } from '../../core/settings/settings';
import { mergeProfiles, type Profile } from '../../core/sync/profile';
import { settingsChange } from '../../core/sync/settingsChange';
import { NOTHING_SET, withChange } from '../../core/sync/stamped';
import { MINUTE_MS } from '../../core/time';
import { services } from '../../shared/services';
import { usePlaces } from '../places';
import { changeSettings, useSettings } from '../settings';
import { createStored } from '../stored';
import { callAsUser, currentUserId, onUserChange } from './state';

/** Long enough for a slider to come to rest. */
const SETTLE_MS = 1000;

interface Sync {
  /** When the signed-in account consented; null while sync is off. */
  consentedAt: number | null;
  /** The settings that have been changed, and when. Defaults are never sent. */
  settings: Profile['settings'];
  /** Accounts that turned sync off, until the server has heard of it. */
  withdrawing: string[];
}

export const useSync = createStored<Sync>(
  { name: 'sync', version: 1 },
  { consentedAt: null, settings: NOTHING_SET, withdrawing: [] },
);

/** Why the last exchange failed; null when it worked. */
export const useSyncError = create<ErrorCode | null>(() => null);

const inTurn = pLimit(1);
/** True while the stores change for a reason other than the driver's own edit. */
let quiet = false;
let settleTimer: ReturnType<typeof setTimeout> | undefined;

export function withoutSyncing(change: () => void): void {
  quiet = true;
  try {
    change();
  } finally {
    quiet = false;
  }
}

const isWithdrawing = (userId: string) =>
  useSync.getState().withdrawing.includes(userId);

const otherWithdrawals = (userId: string) =>
  useSync.getState().withdrawing.filter(id => id !== userId);

/** Merges the server's copy into the stores, and gives the result. */
function absorb(server: Profile): Profile {
  const { places, history } = usePlaces.getState();
  const { settings } = useSync.getState();
  const phone = { settings, places, history };
  const merged = mergeProfiles(server, phone);
  if (!dequal(merged, phone)) {
    withoutSyncing(() => {
      changeSettings(merged.settings.values);
      useSync.setState({ settings: merged.settings });
      usePlaces.setState({ places: merged.places, history: merged.history });
    });
  }
  return merged;
}

/** Reads first, so that no place leaves this phone after another has turned sync off. */
async function exchange(): Promise<void> {
  const userId = currentUserId();
  if (userId === null) return;
  if (isWithdrawing(userId)) {
    await callAsUser('syncProfile', { action: 'withdraw' });
    useSync.setState({ withdrawing: otherWithdrawals(userId) });
    return;
  }
  const stored = await callAsUser('syncProfile', { action: 'read' });
  if (isWithdrawing(userId)) return;
  useSync.setState({ consentedAt: stored?.consentedAt ?? null });
  if (!stored) return;
  const profile = absorb(stored.profile);
  if (dequal(profile, stored.profile)) return;
  const saved = await callAsUser('syncProfile', { action: 'merge', profile });
  if (saved) absorb(saved.profile);
}

export async function syncNow(): Promise<void> {
  useSyncError.setState(await inTurn(exchange).then(() => null, errorCodeOf));
}

function syncSoon(): void {
  if (quiet || useSync.getState().consentedAt === null) return;
  clearTimeout(settleTimer);
  settleTimer = setTimeout(syncNow, SETTLE_MS);
}

/** Needs the network, as only the server records consent. Rejects with an `ApiError`. */
export async function giveConsent(userId: string): Promise<void> {
  await inTurn(async () => {
    if (userId !== currentUserId()) return;
    const stored = await callAsUser('syncProfile', {
      action: 'consent',
      textVersion: CONSENT_TEXT_VERSION,
    });
    useSync.setState({
      consentedAt: stored?.consentedAt ?? null,
      withdrawing: otherWithdrawals(userId),
    });
  });
  await syncNow();
}

/** Takes effect on this phone at once, and on the server as soon as it can be reached. */
export function withdrawConsent(userId: string): Promise<void> {
  useSync.setState({
    consentedAt: null,
    withdrawing: [...otherWithdrawals(userId), userId],
  });
  return syncNow();
}

/**
 * What a phone has at sign-in ranks below anything that the account has stored, or
 * picking the vehicle on a new phone would wipe the height entered on the old one.
 */
const settingsFound = (): Profile['settings'] =>
  withChange<Settings>(
    NOTHING_SET,
    settingsChange(DEFAULT_SETTINGS, useSettings.getState()),
    0,
  );

export function startSync(): void {
  const { online, foreground, clock } = services();
  useSettings.subscribe((now, before) => {
    if (quiet) return;
    useSync.setState(({ settings }) => ({
      settings: withChange(settings, settingsChange(before, now), Date.now()),
    }));
    syncSoon();
  });
  usePlaces.subscribe(syncSoon);
  onUserChange(() => {
    useSync.setState({ consentedAt: null, settings: settingsFound() });
    void syncNow();
  });
  online.subscribe(connected => connected && syncNow());
  foreground.subscribe(visible => visible && syncNow());
  clock.every(MINUTE_MS, () => useSyncError.getState() && syncNow());
  void syncNow();
}
