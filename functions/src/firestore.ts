import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

/** Made on first use, as the CLI also loads this code just to list the functions. */
export const adminApp = (): App => getApps()[0] ?? initializeApp();

export const db = (): Firestore => getFirestore(adminApp());

/**
 * The `format` field of user, report, case and photo documents. A user's value
 * also covers that user's `synced` subcollection.
 */
export const DOCUMENT_FORMAT = 1;
