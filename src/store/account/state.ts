import { create } from 'zustand';
import type {
  CallableName,
  RequestOf,
  ResponseOf,
} from '../../core/api/contract';
import { ApiError, errorCodeOf } from '../../core/api/errors';
import { services } from '../../shared/services';
import type { User } from '../../shared/services/remote';
import { createStored } from '../stored';

interface Account {
  /** Stored, as Firebase can take half a minute on a weak network to say who is signed in. */
  user: User | null;
  /** A deletion was asked for, and its answer has not come. */
  deleting: boolean;
}

export const useAccount = createStored<Account>(
  { name: 'account', version: 1 },
  { user: null, deleting: false },
);

export const useUser = (): User | null => useAccount(state => state.user);

export const currentUserId = (): string | null =>
  useAccount.getState().user?.id ?? null;

/** Fires on a sign-in or sign-out, with the id of the account that left, if any. */
export function onUserChange(listener: (leftId?: string) => void): void {
  useAccount.subscribe((now, before) => {
    if (now.user?.id !== before.user?.id) listener(before.user?.id);
  });
}

const deletedUserId = create<string | null>(() => null);

/** Fires, just before the sign-out, on learning that another phone has deleted the account. */
export const onDeletedElsewhere = deletedUserId.subscribe;

export async function signOut(): Promise<void> {
  const { signIn, secrets } = services();
  useAccount.setState({ user: null, deleting: false });
  // With the keychain cleared the phone is signed out, whatever the provider said.
  await signIn.signOut().catch(() => {});
  await secrets.clear();
}

/** A call for the signed-in user. Its answer never reaches whoever signs in next. */
export async function callAsUser<N extends CallableName>(
  name: N,
  request: RequestOf<N>,
): Promise<ResponseOf<N>> {
  const userId = currentUserId();
  try {
    const answer = await services().backend.call(name, request);
    if (userId === currentUserId()) return answer;
    throw new ApiError('sign_in_required');
  } catch (error) {
    const deletedElsewhere =
      errorCodeOf(error) === 'account_deleted' &&
      userId === currentUserId() &&
      !useAccount.getState().deleting;
    if (deletedElsewhere) {
      deletedUserId.setState(userId);
      await signOut();
    }
    throw error;
  }
}
