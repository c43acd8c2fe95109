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

/** Fires on a sign-in or sign-out, and not on a change of name or role. */
export function onUserChange(listener: () => void): void {
  useAccount.subscribe((now, before) => {
    if (now.user?.id !== before.user?.id) listener();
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
  const answer = services().backend.call(name, request);
  const failure = await answer.then(() => null, errorCodeOf);
  if (userId !== currentUserId()) throw new ApiError('sign_in_required');

  if (useAccount.getState().deleting) {
    // The account still answers, so that deletion never happened.
    if (failure === null) useAccount.setState({ deleting: false });
  } else if (failure === 'account_deleted') {
    deletedUserId.setState(userId);
    await signOut();
  }
  return answer;
}
