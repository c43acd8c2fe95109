const { require: load } = require('tsx/cjs/api');

module.exports = async () => {
  const { url, stop } = await load(
    './preview.ts',
    __filename,
  ).previewForTests();
  process.env.PREVIEW_URL = url;
  return stop;
};
