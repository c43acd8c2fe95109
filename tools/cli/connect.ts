import { applicationDefault, initializeApp } from 'firebase-admin/app';

/**
 * Initializes firebase-admin for `projectId`, or throws if there are no credentials.
 * `emulatorVariable` is the environment variable that redirects the service that the command uses.
 */
export async function connectToProject(
  projectId: string,
  emulatorVariable: 'FIRESTORE_EMULATOR_HOST' | 'FIREBASE_AUTH_EMULATOR_HOST',
): Promise<void> {
  initializeApp({ projectId });
  if (process.env[emulatorVariable]) return;
  if (projectId.startsWith('demo-')) {
    throw new Error(
      `${projectId} exists only in an emulator: set ${emulatorVariable} to its address.`,
    );
  }
  try {
    await applicationDefault().getAccessToken();
  } catch (cause) {
    throw new Error(
      'Could not sign in to Google: run "gcloud auth application-default login", or set GOOGLE_APPLICATION_CREDENTIALS.',
      { cause },
    );
  }
}
