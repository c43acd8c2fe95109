import { applicationDefault, initializeApp } from 'firebase-admin/app';

/** Points firebase-admin at a project, or says why it cannot be reached. */
export async function connect(projectId: string): Promise<void> {
  initializeApp({ projectId });
  if (process.env.FIRESTORE_EMULATOR_HOST) return;
  if (projectId.startsWith('demo-')) {
    throw new Error(
      `${projectId} exists only in an emulator: set FIRESTORE_EMULATOR_HOST to its address.`,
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
