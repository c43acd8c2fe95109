import type { FoundPlace, StopKind } from '../../../src/core/api/geo';
import { fold } from '../../../src/core/locations/fold';
import { t } from '../../../src/i18n';
import type { Tags } from '../../osm/elements';

/** What the index needs to know about a place, its position aside. */
export interface Description {
  kind: FoundPlace['kind'];
  name: string;
  /** Translated, former and informal names. */
  aliases: string[];
  /** The brand, and the search terms for the category. */
  keywords?: string[];
  /** How far away someone might be and still mean this place. */
  reachKm: number;
  houseNumber?: string;
  street?: string;
  /** Ward, district and city, where they are mapped. */
  areas?: string[];
}

const LOCALITY_REACH_KM = new Map(
  Object.entries({
    city: 300,
    archipelago: 300,
    state: 200,
    province: 200,
    town: 40,
    county: 30,
    district: 30,
    island: 20,
    suburb: 15,
    village: 8,
    quarter: 5,
    hamlet: 2,
    neighbourhood: 1,
  }),
);

/** A province; a ward or commune since 2025, a district before; a ward before 2025. */
const PLACE_OF_ADMIN_LEVEL = new Map([
  ['4', 'province'],
  ['6', 'suburb'],
  ['8', 'quarter'],
]);

type Category = [reachKm: number, ...typedAs: string[]];

// prettier-ignore
const CATEGORIES = new Map(Object.entries<Category>({
  'aeroway=aerodrome':        [60, 'san bay', 'cang hang khong', 'phi truong'],
  'aeroway=terminal':         [30, 'san bay', 'nha ga'],
  'amenity=atm':              [1, 'atm'],
  'amenity=bank':             [1, 'ngan hang'],
  'amenity=bus_station':      [10, 'ben xe'],
  'amenity=cafe':             [1, 'ca phe', 'quan ca phe'],
  'amenity=car_wash':         [1, 'rua xe'],
  'amenity=cinema':           [2, 'rap phim', 'rap chieu phim'],
  'amenity=college':          [4, 'cao dang'],
  'amenity=ferry_terminal':   [8, 'ben pha'],
  'amenity=hospital':         [8, 'benh vien'],
  'amenity=marketplace':      [8, 'cho'],
  'amenity=parking':          [1, 'bai do xe', 'bai dau xe', 'bai giu xe'],
  'amenity=pharmacy':         [1, 'nha thuoc', 'hieu thuoc'],
  'amenity=place_of_worship': [2],
  'amenity=police':           [1, 'cong an'],
  'amenity=post_office':      [1, 'buu dien'],
  'amenity=restaurant':       [1, 'nha hang', 'quan an'],
  'amenity=school':           [2, 'truong hoc'],
  'amenity=townhall':         [3, 'uy ban nhan dan'],
  'amenity=university':       [8, 'dai hoc', 'truong dai hoc'],
  'amenity=vehicle_inspection': [4, 'dang kiem', 'trung tam dang kiem'],
  'highway=bus_stop':         [0.1, 'tram xe buyt'],
  'landuse=industrial':       [8],
  'leisure=park':             [4, 'cong vien'],
  'leisure=stadium':          [8, 'san van dong'],
  'railway=station':          [10, 'ga', 'nha ga'],
  'shop=car_repair':          [1, 'sua xe', 'gara'],
  'shop=mall':                [8, 'trung tam thuong mai'],
  'shop=motorcycle_repair':   [1, 'sua xe', 'va xe'],
  'shop=supermarket':         [2, 'sieu thi'],
  'shop=tyres':               [1, 'va xe', 'va lop', 'va vo', 'lop xe'],
  'tourism=attraction':       [10],
  'tourism=guest_house':      [1, 'nha nghi'],
  'tourism=hotel':            [1, 'khach san'],
  'tourism=museum':           [8, 'bao tang'],
  'tourism=theme_park':       [10],
  'tourism=zoo':              [10, 'so thu'],
}));

const STOP_WORDS: Record<StopKind, string[]> = {
  fuel: ['cay xang', 'tram xang', 'do xang', 'xang', 'xang dau'],
  rest: ['tram dung', 'tram dung nghi', 'tram dung chan'],
  charging: ['tram sac', 'sac xe dien', 'tram sac vinfast', 'v green'],
};

/** A place with an encyclopedia entry is known beyond its street. */
const NOTABLE_REACH_KM = 12;

const PLACE_KEYS = [
  ...['aeroway', 'amenity', 'shop', 'tourism', 'leisure', 'office', 'craft'],
  ...['healthcare', 'historic', 'building', 'landuse', 'man_made', 'natural'],
  ...['place', 'junction', 'barrier', 'mountain_pass'],
];
const CATEGORY_KEYS = [...PLACE_KEYS, 'highway', 'railway'];
const NAME_KEYS = [
  ...['name:vi', 'name', 'name:en', 'official_name', 'short_name'],
  ...['alt_name', 'alt_name:vi', 'loc_name', 'old_name', 'brand'],
];

const present = (values: (string | undefined)[]): string[] =>
  values.flatMap(value => value?.trim() || []);

export const namesOf = (tags: Tags): string[] =>
  present(NAME_KEYS.flatMap(key => tags[key]?.split(';')));

/** Mappers write a numbered district as `1`, `Q1`, `Quan 1` or `District 1`. */
export function districtOf(tags: Tags): string | undefined {
  const district = tags['addr:district']?.trim();
  const number = /^(?:q|quan|district)?\.? ?(\d+)$/.exec(
    fold(district ?? ''),
  )?.[1];
  return number ? t('directions.district', { number }) : district;
}

function stopKindOf(tags: Tags): StopKind | null {
  if (tags.access === 'private' || tags.access === 'no') return null;
  if (tags.amenity === 'fuel') return 'fuel';
  if (tags.amenity === 'charging_station') {
    const owner = [tags.brand, tags.operator, tags.network, tags.name].join();
    return /vin ?fast|\bv[- ]?green/i.test(owner) ? 'charging' : null;
  }
  const rest = tags.highway
    ? tags.highway === 'services' || tags.highway === 'rest_area'
    : /^trạm dừng (chân|nghỉ)/i.test(tags.name ?? '');
  return rest ? 'rest' : null;
}

function classify(tags: Tags): Description | null {
  const stop = stopKindOf(tags);
  if (!stop && !tags.name && !tags['name:vi'] && !tags.brand) return null;
  const aliases = namesOf(tags);
  if (stop) {
    const label = t(`directions.stop.${stop}`);
    const [name = label] = present([
      tags['name:vi'],
      tags.name,
      stop === 'fuel' && tags.brand ? `${label} ${tags.brand}` : undefined,
    ]);
    return {
      kind: stop,
      name,
      aliases,
      keywords: [...present([tags.brand]), ...STOP_WORDS[stop]],
      reachKm: 1,
    };
  }
  const [name] = aliases;
  if (!name) return null;

  const adminPlace =
    tags.type === 'boundary'
      ? PLACE_OF_ADMIN_LEVEL.get(tags.admin_level ?? '')
      : undefined;
  const localityKm = LOCALITY_REACH_KM.get(tags.place ?? adminPlace ?? '');
  if (localityKm)
    return { kind: 'locality', name, aliases, reachKm: localityKm };

  const categories = CATEGORY_KEYS.filter(key => tags[key])
    .map(key => CATEGORIES.get(`${key}=${tags[key]}`))
    .filter(category => category !== undefined);
  if (categories.length === 0) {
    if (!PLACE_KEYS.some(key => tags[key])) return null;
    categories.push([1]);
  }
  if (tags.wikidata || tags.wikipedia) categories.push([NOTABLE_REACH_KM]);
  // A station is mapped under the bare name of its town.
  const untitled = tags.railway === 'station' && !/\bga\b/i.test(name);
  return {
    kind: 'place',
    name: untitled ? t('directions.station', { name }) : name,
    aliases: untitled ? [] : aliases,
    keywords: [
      ...present([tags.brand]),
      ...categories.flatMap(([, ...typedAs]) => typedAs),
    ],
    reachKm: Math.max(...categories.map(([reachKm]) => reachKm)),
  };
}

/** Describes any element but a road; null for one that nobody would search for. */
export function describePlace(tags: Tags): Description | null {
  const street = tags['addr:street']?.trim();
  const houseNumber = street && tags['addr:housenumber']?.trim();
  const place: Description | null =
    classify(tags) ??
    (houseNumber
      ? {
          kind: 'address',
          name: `${houseNumber} ${street}`,
          aliases: [],
          reachKm: 2,
        }
      : null);
  if (!place) return null;
  const areas = present([
    tags['addr:subdistrict'] ?? tags['addr:ward'],
    districtOf(tags),
    tags['addr:city'] ?? tags['addr:province'],
  ]).filter(area => /\D/.test(area));
  return { ...place, houseNumber, street, areas };
}
