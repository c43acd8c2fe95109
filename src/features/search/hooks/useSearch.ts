import { useEffect, useMemo, useState } from 'react';
import { resolveLocation } from '../../../core/locations/resolve';
import { useRequest } from '../../../shared/hooks/useRequest';
import { services } from '../../../shared/services';
import { useDrive } from '../../../store/drive/state';

/** A pause between keys that says the driver is waiting for results. */
const TYPING_PAUSE_MS = 250;

const resolve = (typed: string) =>
  resolveLocation(typed, {
    near: useDrive.getState().state.position,
    follow: url => services().redirects.next(url),
    search: async (text, near) =>
      (await services().backend.call('searchPlaces', { text, near })).places,
  });

/** Looks a text up when typing pauses, or at once when it is submitted. */
export function useSearch(text: string, submitted: boolean) {
  const [pausedAt, setPausedAt] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setPausedAt(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const asked = submitted || pausedAt === text ? text.trim() : '';
  return useRequest(
    useMemo(() => (asked ? () => resolve(asked) : null), [asked]),
  );
}
