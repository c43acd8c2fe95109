import { z } from 'zod';

export const MAX_ROAD_CELLS_PER_CALL = 400;

export const roadDataRequests = {
  hazardsDelta: z.object({
    /** 0 asks for the whole country. */
    sinceVersion: z.int32().min(0),
    series: z.string().max(40).nullish(),
    cursor: z.string().max(100).nullish(),
  }),
  roadCells: z.object({
    /** Most wanted first, each with the hash of the copy that the phone holds. */
    cells: z
      .array(
        z.object({
          cell: z.int32().min(0),
          hash: z.string().max(64).nullish(),
        }),
      )
      .max(MAX_ROAD_CELLS_PER_CALL),
  }),
};

/** A change to one cell of `HAZARD_GRID`. Applying it twice does no harm. */
export interface HazardPatch {
  cell: number;
  /** New and changed hazards, tolls among them, as one block of hazards/codec.ts. */
  block?: string;
  removed?: string[];
}

export interface HazardsDelta {
  /** Versions compare only within a series. A new database starts a new one. */
  series: string;
  /** The `sinceVersion` of the next call. */
  version: number;
  /** Apply this reply to an empty cache, not to what the phone holds. */
  reset: boolean;
  patches: HazardPatch[];
  /** The phone holds none of these hazards, so it can store the blocks unread. */
  allNew: boolean;
  /** Null once the phone is up to date; until then its copy is not whole. */
  cursor: string | null;
  /** 0 to 1. */
  progress: number;
}

export interface RoadCellReply {
  cell: number;
  /** Null where there is no road. */
  hash: string | null;
  /** Null also when the phone's copy is current. */
  text: string | null;
}

export interface RoadDataResponses {
  hazardsDelta: HazardsDelta;
  /** The first cells asked for, as many as fit in one reply and at least one. */
  roadCells: { cells: RoadCellReply[] };
}
