import { create } from 'zustand';
import {
  WAITING_FOR_GPS,
  type AlertEvent,
  type DriveState,
  type Fix,
} from '../../core/alerts/types';

interface Drive {
  /** The receiver's latest reading. */
  fix: Fix | null;
  state: DriveState;
  /** What the engine raised along with `state`. */
  events: readonly AlertEvent[];
  /** The driver has pressed Drive, or is following a route. */
  driving: boolean;
  /** The vehicle has moved in the last few minutes, with or without Drive. */
  underWay: boolean;
  /** The system cut the last drive off. */
  interrupted: boolean;
}

export const useDrive = create<Drive>(() => ({
  fix: null,
  state: WAITING_FOR_GPS,
  events: [],
  driving: false,
  underWay: false,
  interrupted: false,
}));

export function dismissInterrupted(): void {
  useDrive.setState({ interrupted: false });
}
