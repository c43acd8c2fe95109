export const VEHICLE_CLASSES = ['motorcycle', 'car', 'truck', 'bus'] as const;
export type VehicleClass = (typeof VEHICLE_CLASSES)[number];
export type ByClass = Partial<Record<VehicleClass, number>>;

/** Stored data refers to categories by position: add new ones at the end. */
export const VEHICLE_CATEGORIES = [
  'motorbike_under50',
  'motorbike',
  'car_under9',
  'car_9_16',
  'bus_16_29',
  'bus_30plus',
  'truck_light',
  'truck_medium',
  'truck_heavy',
  'tractor_trailer',
  'specialised',
  'tricycle',
  'rudimentary',
] as const;
export type VehicleCategory = (typeof VEHICLE_CATEGORIES)[number];

/** The rows of the speed table in Thông tư 38/2024/TT-BGTVT, fastest first. */
export type SpeedGroup = 'A' | 'B' | 'C' | 'D' | 'E';

/** The fee groups of Nghị định 130/2024/NĐ-CP. */
export const TOLL_GROUPS = [1, 2, 3, 4, 5] as const;
type TollGroup = (typeof TOLL_GROUPS)[number];

export interface Vehicle {
  category: VehicleCategory;
  class: VehicleClass;
  /** Null where the law sets no figure. */
  speedGroup: SpeedGroup | null;
  /** Null for a vehicle that passes toll stations free. */
  tollGroup: TollGroup | null;
  expressway: boolean;
  heightM: number;
  widthM: number;
  /** Gross weight, load included. */
  weightT: number;
}

/** What a driver may correct about their own vehicle; null keeps the category's figure. */
interface VehicleCorrections {
  heightM?: number | null;
  widthM?: number | null;
  weightT?: number | null;
  tollGroup?: TollGroup | null;
}

type Row = [
  VehicleClass,
  SpeedGroup | null,
  TollGroup | null,
  expressway: boolean,
  heightM: number,
  widthM: number,
  weightT: number,
];

// prettier-ignore
const TABLE: Record<VehicleCategory, Row> = {
  motorbike_under50: ['motorcycle', 'E',  null, false, 1.7, 0.7, 0.2],
  motorbike:         ['motorcycle', 'C',  null, false, 1.7, 0.8, 0.3],
  car_under9:        ['car',        'A',  1,    true,  1.7, 1.8, 2],
  car_9_16:          ['car',        'A',  2,    true,  2.4, 2,   3.7],
  bus_16_29:         ['bus',        'A',  2,    true,  3,   2.2, 8],
  bus_30plus:        ['bus',        'B',  3,    true,  3.6, 2.5, 16],
  truck_light:       ['truck',      'A',  1,    true,  2.8, 1.9, 4.9],
  truck_medium:      ['truck',      'B',  3,    true,  3.5, 2.3, 13],
  truck_heavy:       ['truck',      'B',  4,    true,  4,   2.5, 24],
  tractor_trailer:   ['truck',      'C',  5,    true,  4.2, 2.5, 40],
  specialised:       ['truck',      'C',  3,    true,  3.6, 2.5, 15],
  tricycle:          ['motorcycle', 'C',  null, false, 1.8, 1.3, 0.8],
  rudimentary:       ['motorcycle', null, null, false, 1.8, 0.7, 0.15],
};

export function vehicleOf(
  category: VehicleCategory,
  own: VehicleCorrections = {},
): Vehicle {
  const [kind, speedGroup, tollGroup, expressway, heightM, widthM, weightT] =
    TABLE[category];
  return {
    category,
    class: kind,
    speedGroup,
    tollGroup: tollGroup && (own.tollGroup ?? tollGroup),
    expressway,
    heightM: own.heightM ?? heightM,
    widthM: own.widthM ?? widthM,
    weightT: own.weightT ?? weightT,
  };
}

export const categoriesWhere = (
  test: (vehicle: Vehicle) => boolean,
): VehicleCategory[] =>
  VEHICLE_CATEGORIES.filter(category => test(vehicleOf(category)));
