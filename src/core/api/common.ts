import { z } from 'zod';

export const FUNCTIONS_REGION = 'asia-southeast1';

export const latLonSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

export const placeSchema = latLonSchema.extend({
  name: z.string().max(200),
  address: z.string().max(300),
});
export type Place = z.infer<typeof placeSchema>;
