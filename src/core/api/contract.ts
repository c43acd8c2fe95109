import type { z } from 'zod';
import { accountRequests, type AccountResponses } from './account';
import { geoRequests, type GeoResponses } from './geo';
import { reportRequests, type ReportResponses } from './reports';
import { roadDataRequests, type RoadDataResponses } from './roadData';

/** Every callable's input rules, shared by the app and the functions. */
export const requests = {
  ...roadDataRequests,
  ...geoRequests,
  ...reportRequests,
  ...accountRequests,
};

type Responses = RoadDataResponses &
  GeoResponses &
  ReportResponses &
  AccountResponses;

export type CallableName = keyof typeof requests;
export type RequestOf<N extends CallableName> = z.input<(typeof requests)[N]>;
export type ValidRequest<N extends CallableName> = z.output<
  (typeof requests)[N]
>;
export type ResponseOf<N extends CallableName> = Responses[N];
