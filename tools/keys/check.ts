export type Keys = Record<string, string | undefined>;

export interface Build {
  platform: 'android' | 'ios';
  release?: boolean;
}

/** A debug build may run against the emulators, and needs only the key without which the map crashes. */
function neededBy({ platform, release }: Build, names: string[]): string[] {
  const suffix = `_${platform.toUpperCase()}`;
  return release
    ? names.filter(
        name => name.endsWith(suffix) || !/_(ANDROID|IOS)$/.test(name),
      )
    : [`GOOGLE_MAPS_KEY${suffix}`];
}

/** What is wrong with these keys for this build, a sentence each. No value is quoted. */
export function findFaults(keys: Keys, example: Keys, build: Build): string[] {
  const missing = neededBy(build, Object.keys(example)).filter(
    name => !keys[name],
  );
  const unknown = Object.keys(keys).filter(name => !(name in example));
  return [
    ...missing.map(
      name => `${name} is missing. Set it in .env (see .env.example).`,
    ),
    ...unknown.map(
      name =>
        `${name} is not in .env.example. Take it out of .env, all of which is built into the app.`,
    ),
  ];
}

/** The build settings that Info.plist reads. Google's URL scheme is its client id backwards. */
export const xcodeSettings = (keys: Keys): Record<string, string> => ({
  GOOGLE_MAPS_KEY: keys.GOOGLE_MAPS_KEY_IOS ?? '',
  GOOGLE_URL_SCHEME: (keys.GOOGLE_CLIENT_ID_IOS || 'unset')
    .split('.')
    .reverse()
    .join('.'),
});
