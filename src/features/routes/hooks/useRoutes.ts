import { useEffect, useMemo, useState } from 'react';
import type { Plan } from '../../../core/guidance/journey';
import { useRequest } from '../../../shared/hooks/useRequest';
import { useDrive } from '../../../store/drive/state';
import { findRoutes } from '../../../store/trip/findRoutes';

/** The routes for a plan, asked for once there is a fresh position to start from. */
export function useRoutes(plan: Plan) {
  const hasFix = useDrive(({ state }) => state.gps !== 'waiting');
  // A look at another app pauses GPS, and must not throw the comparison away.
  const [located, setLocated] = useState(hasFix);
  useEffect(() => setLocated(before => before || hasFix), [hasFix]);

  const request = useMemo(
    () => (located ? () => findRoutes(plan) : null),
    [located, plan],
  );
  return { located, ...useRequest(request) };
}
