import { previewForTests } from './preview';

export default async function setUp() {
  const { url, stop } = await previewForTests();
  process.env.PREVIEW_URL = url;
  return stop;
}
