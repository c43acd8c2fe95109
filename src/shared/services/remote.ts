import type {
  CallableName,
  RequestOf,
  ResponseOf,
} from '../../core/api/contract';
import type { Notice, Unsubscribe } from './device';

export interface Backend {
  /** Rejects only with an `ApiError`, and within 10 s. */
  call<N extends CallableName>(
    name: N,
    request: RequestOf<N>,
  ): Promise<ResponseOf<N>>;
}

export type Provider = 'google' | 'apple';

export interface User {
  id: string;
  name: string | null;
  email: string | null;
  provider: Provider;
  role: 'driver' | 'moderator';
}

export interface SignIn {
  /** First called once the saved sign-in has been read, then on each change. */
  subscribe(listener: (user: User | null) => void): Unsubscribe;
  /** False when the driver cancels; rejects when it fails. */
  signIn(provider: Provider): Promise<boolean>;
  signOut(): Promise<void>;
  /** A fresh code with which the server revokes Apple's token; null when cancelled. */
  appleRevocation(): Promise<{ code: string; clientId: string } | null>;
}

export type PushMessage =
  { type: 'hazards_changed' } | ({ type: 'alert' } & Notice);

export interface PushChannel {
  register(): Promise<void>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}
