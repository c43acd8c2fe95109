import { makeHazard, type Hazard } from '../../core/hazards/hazard';
import {
  measureOf,
  type HazardType,
  type ReportType,
} from '../../core/reports/types';
import { vehicleOf } from '../../core/vehicles/vehicles';
import { t } from '../../i18n';
import { hazardTitle } from '../../i18n/hazardText';
import { compassText } from '../map/hazardFacts';

/** A type, with the figure on its sign where one is known. */
export type Subject<Type = ReportType> = Type & { value?: number | null };

/** Reports look the same to everybody, whatever they drive. */
export const ANY_VEHICLE = vehicleOf('car_under9');

export function exampleOf({
  kind,
  subtype,
  value = null,
}: Subject<HazardType>): Hazard {
  const measure = measureOf({ kind, subtype });
  const figure = measure && { [measure]: value };
  return makeHazard({ id: '', lat: 0, lon: 0, kind, subtype, ...figure });
}

export const subjectTitle = (subject: Subject): string =>
  subject.kind === 'change'
    ? t(`reports.change.${subject.subtype}`)
    : hazardTitle(exampleOf(subject), ANY_VEHICLE);

export const directionText = (bearingDeg: number | null): string =>
  bearingDeg === null
    ? t('reports.direction.every')
    : t('reports.direction.towards', { name: compassText(bearingDeg) });
