import { ApiError } from '../../../src/core/api/errors';
import { MAX_PHOTO_LENGTH } from '../../../src/core/api/reports';
import { requireModerator, requireUser } from '../account/caller';
import { callable } from '../callable';
import {
  caseOf,
  cases,
  photos,
  readPage,
  reportOf,
  reports,
} from './documents';
import { decide, describeCase } from './moderate';
import { removePendingReport } from './remove';
import { submit } from './submit';

export const submitReport = callable(
  'submitReport',
  { maxRequestBytes: MAX_PHOTO_LENGTH + 4000 },
  async (request, caller) => {
    const { userId } = await requireUser(caller);
    return submit(userId, request, Date.now());
  },
);

export const deleteReport = callable(
  'deleteReport',
  {},
  async ({ id }, caller) => {
    const { userId } = await requireUser(caller);
    await removePendingReport(userId, id);
    return null;
  },
);

export const listMyReports = callable(
  'listMyReports',
  {},
  async ({ after }, caller) => {
    const { userId } = await requireUser(caller);
    const own = reports().where('userId', '==', userId);
    return readPage(own, 'desc', after, reportOf);
  },
);

export const reportPhoto = callable(
  'reportPhoto',
  {},
  async ({ id }, caller) => {
    const { userId, isModerator } = await requireUser(caller);
    if (!isModerator) {
      const report = (await reports().doc(id).get()).data();
      if (report?.userId !== userId) throw new ApiError('forbidden');
    }
    const photo = (await photos().doc(id).get()).data();
    if (!photo) throw new ApiError('not_found');
    return { photo: photo.jpeg.toString('base64') };
  },
);

export const moderationQueue = callable(
  'moderationQueue',
  {},
  async ({ after }, caller) => {
    await requireModerator(caller);
    return readPage(cases(), 'asc', after, caseOf);
  },
);

export const moderationCase = callable(
  'moderationCase',
  {},
  async ({ id }, caller) => {
    await requireModerator(caller);
    return describeCase(id);
  },
);

export const decideReport = callable(
  'decideReport',
  {},
  async (request, caller) => {
    await requireModerator(caller);
    return decide(request);
  },
);
