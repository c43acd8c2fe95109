/** What React Native makes of a native promise's rejection. */
export const refusal = (code: string, message = code) =>
  Object.assign(new Error(message), { code });

export const resolving = (value?) => jest.fn(async (..._) => value);

export const EMITTER = { addListener() {}, removeListeners() {} };
