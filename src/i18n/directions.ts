import { t } from '.';
import type { Maneuver } from '../core/api/geo';

export interface Turn {
  maneuver: Maneuver;
  /** The road that it leads onto; empty where that has no name. */
  street: string;
  /** The driver is on that road already. */
  sameStreet?: boolean;
  offFerry?: boolean;
  bearingDeg?: number;
  /** Which exit of a roundabout. */
  exit?: number;
  /** Which side of the road a stop is on. */
  side?: 'left' | 'right';
  /** The place on the direction sign. */
  toward?: string;
}

// prettier-ignore
const COMPASS = ['north', 'northEast', 'east', 'southEast', 'south', 'southWest', 'west', 'northWest'] as const;
// prettier-ignore
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth', 'sixth', 'seventh'] as const;

/** A name that says what sort of road it is, or a route number, takes no "đường" before it. */
const TITLED =
  /^(phố|đại lộ|xa lộ|quốc lộ|tỉnh lộ|hương lộ|liên tỉnh|cao tốc|tuyến|cầu|hầm|hẻm|ngõ|ngách|kiệt|đèo|phà|lối|nút giao|vòng xoay|vòng xuyến|công trường|quảng trường) /i;
const ROUTE_NUMBER = /^[A-ZĐ]{2,3}[. ]?\d/;
/** Like "đường", these titles are lower case in mid-sentence. */
const STREET_TITLE = /^(Phố|Hẻm|Ngõ|Ngách|Kiệt) /;

const stripDefaultTitle = (name: string): string =>
  name.replace(/^đường /i, '');

const formatStreet = (name: string): string =>
  TITLED.test(name) || ROUTE_NUMBER.test(name)
    ? name.replace(STREET_TITLE, title => title.toLowerCase())
    : t('directions.street', { name: stripDefaultTitle(name) });

/** The ways of one street are mapped with and without "Đường", and in different letter case. */
export const isSameStreet = (a: string, b: string): boolean =>
  stripDefaultTitle(a).toLowerCase() === stripDefaultTitle(b).toLowerCase();

function actionOf({ maneuver, bearingDeg = 0, exit }: Turn): string {
  switch (maneuver) {
    case 'depart': {
      const point = COMPASS[Math.round(bearingDeg / 45) % COMPASS.length]!;
      return t('directions.action.depart', {
        compass: t(`directions.compass.${point}`),
      });
    }
    case 'roundabout': {
      if (!exit) return t('directions.enterRoundabout');
      const ordinal = ORDINALS[exit - 1];
      return t('directions.action.roundabout', {
        exit: ordinal ? t(`directions.ordinal.${ordinal}`) : exit,
      });
    }
    default:
      return t(`directions.action.${maneuver}`);
  }
}

function joinerOf({ maneuver, sameStreet }: Turn) {
  if (maneuver === 'depart') return 'along';
  if (!sameStreet || maneuver === 'roundabout' || maneuver === 'merge')
    return 'onto';
  return maneuver === 'straight' ? 'along' : 'thenAlong';
}

export function instructionOf(turn: Turn): string {
  const { maneuver, street, side, toward } = turn;
  if (turn.offFerry) return t('directions.leaveFerry');
  const action = actionOf(turn);
  if (maneuver === 'arrive' || maneuver === 'waypoint') {
    return side ? t(`directions.side.${side}`, { action }) : action;
  }
  const instruction =
    street && maneuver !== 'ferry'
      ? t(`directions.${joinerOf(turn)}`, {
          action,
          street: formatStreet(street),
        })
      : action;
  return toward
    ? t('directions.toward', { instruction, place: toward })
    : instruction;
}
