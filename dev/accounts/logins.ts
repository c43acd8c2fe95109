import { nanoid } from 'nanoid/non-secure';
import type { Provider, User } from '../../src/shared/services/remote';

export interface TestLogin extends User {
  name: string;
  email: string;
}

const login = (
  id: string,
  name: string,
  provider: Provider,
  role: User['role'] = 'driver',
): TestLogin => ({ id, name, email: `${id}@example.test`, provider, role });

export const TEST_LOGINS = {
  driver1: login('test-driver-1', 'Tài xế thử 1', 'google'),
  driver2: login('test-driver-2', 'Tài xế thử 2', 'apple'),
  moderator: login(
    'test-moderator',
    'Kiểm duyệt viên thử',
    'google',
    'moderator',
  ),
};

/** The Auth emulator takes a provider's claims as plain JSON in place of a signed token. */
export const idTokenOf = ({ id, name, email }: TestLogin): string =>
  JSON.stringify({ sub: id, name, email, email_verified: true });

/** A login for one test alone, so that tests share no quota, consent or reports. */
export const newTestLogin = (
  role: User['role'] = 'driver',
  provider: Provider = 'google',
): TestLogin =>
  login(
    `${role}-${nanoid(8).toLowerCase()}`,
    role === 'driver' ? 'Tài xế thử' : TEST_LOGINS.moderator.name,
    provider,
    role,
  );
