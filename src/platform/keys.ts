import Config from 'react-native-config';

/** A value of `.env`, as it was when the native app was built. */
export function key(name: string): string {
  const value = Config[name];
  if (!value) {
    throw new Error(
      `${name} is missing. Set it in .env (see .env.example) and build the app again.`,
    );
  }
  return value;
}
