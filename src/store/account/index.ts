import { services } from '../../shared/services';
import { erasePlaces, handPlacesTo } from '../places';
import { resetStored } from '../stored';
import {
  currentUserId,
  onDeletedElsewhere,
  onUserChange,
  signOut,
  useAccount,
} from './state';
import { startSync, withoutSyncing } from './sync';

/** Leaves the phone as after a fresh install, which brings back onboarding. */
function forgetEverything(): Promise<void> {
  // The user goes first: that sets their places aside, and the reset then erases those too.
  const signedOut = signOut();
  withoutSyncing(resetStored);
  return signedOut;
}

/**
 * Does nothing if the driver cancels Apple's sheet. After a rejection (an
 * `ApiError`) the phone has lost nothing, and the call can be repeated.
 */
export async function deleteAccount(): Promise<void> {
  const { signIn, backend } = services();
  const { user } = useAccount.getState();
  let apple;
  if (user?.provider === 'apple') {
    // A sheet that fails must not keep a driver from deleting their data.
    apple = await signIn.appleRevocation().catch(() => undefined);
    if (apple === null) return;
  }
  useAccount.setState({ deleting: true });
  await backend.call('deleteAccount', { apple });
  await forgetEverything();
}

export function startAccount(): void {
  const followUser = () => handPlacesTo(currentUserId());
  followUser();
  onUserChange(followUser);
  onDeletedElsewhere(erasePlaces);
  startSync();
  services().signIn.subscribe(user => {
    // Firebase signs a deleted user out, which tells us of a deletion whose answer was lost.
    if (!user && useAccount.getState().deleting) void forgetEverything();
    else useAccount.setState({ user });
  });
}
