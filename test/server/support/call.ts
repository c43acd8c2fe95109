import { callsTo } from '../../emulators/call';

export const call = callsTo(process.env.FUNCTIONS_URL);
