import { callable } from '../callable';
import { dataDir } from '../dataDir';
import { openRoadCells, type RoadCells } from '../dataset';
import { answerCells } from './answerCells';

let source: RoadCells | undefined;

export const roadCells = callable(
  'roadCells',
  { maxInstances: 20, maxRequestBytes: 40_000 },
  request => answerCells((source ??= openRoadCells(dataDir())), request),
);
