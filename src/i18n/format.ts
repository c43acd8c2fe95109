import { t } from '.';
import { vietnamTime } from '../core/time';

// Intl is backed by the phone's system on Hermes, so its output would vary by phone.

/** `35.000` and `3,5`: dots group thousands and a comma marks decimals. */
export function formatDecimal(value: number): string {
  const [whole = '', fraction] = String(Number(value.toFixed(2))).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, '.');
  return fraction ? `${grouped},${fraction}` : grouped;
}

export const formatMoney = (vnd: number): string =>
  `${formatDecimal(vnd)}\u00a0đ`;

const roundTo = (value: number, step: number): number =>
  Math.round(value / step) * step;

export function formatDistance(metres: number): string {
  const near = roundTo(Math.max(0, metres), 10);
  if (near < 1000) return `${near}\u00a0m`;
  const far = roundTo(metres, metres < 100_000 ? 100 : 1000);
  return `${formatDecimal(far / 1000)}\u00a0km`;
}

/** Rounded as people say it, for speech and notifications. */
export function formatRoughDistance(metres: number): string {
  const step = metres < 100 ? 10 : metres < 900 ? 50 : 100;
  return formatDistance(Math.max(10, roundTo(metres, step)));
}

export function formatDuration(seconds: number): string {
  const total = Math.max(1, Math.round(seconds / 60));
  const hours = Math.floor(total / 60);
  const minutes = total % 60;
  return [
    hours > 0 && t('common.hours', { hours }),
    minutes > 0 && t('common.minutes', { minutes }),
  ]
    .filter(Boolean)
    .join(' ');
}

export const formatClock = (timeMs: number): string =>
  vietnamTime(timeMs).clock;

export function formatDateTime(timeMs: number): string {
  const { date, clock } = vietnamTime(timeMs);
  return `${clock} ${date.split('-').reverse().join('/')}`;
}
