import { create } from 'zustand';
import { services } from '../shared/services';

/** Text that another app shared. It waits here until the Map is there to open it. */
export const useIncoming = create<{ text: string | null }>(() => ({
  text: null,
}));

export function startIncoming(): void {
  services().incomingLinks.subscribe(text => useIncoming.setState({ text }));
}
