import getPort from 'get-port';

export const HOST = '127.0.0.1';

/** The port asked for, or any free one. */
export async function claimPort(use: string, wanted?: number): Promise<number> {
  const port = await getPort({ host: HOST, port: wanted });
  if (wanted && port !== wanted) {
    throw new Error(
      `Port ${wanted}, for ${use}, is busy: stop the program that is using it and try again.`,
    );
  }
  return port;
}
