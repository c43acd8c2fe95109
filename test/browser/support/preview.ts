import { startPreview } from '../../../dev/server/start';

/** The `npm run dev` that PREVIEW_URL names, or else a preview of this run's own. */
export async function previewForTests() {
  const url = process.env.PREVIEW_URL;
  return url ? { url, stop: async () => {} } : startPreview({ bundled: true });
}
