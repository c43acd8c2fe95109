import {
  mapEditSchema,
  type HazardDetails,
  type MapEdit,
  type Sighting,
} from '../../core/api/reports';
import type { Hazard } from '../../core/hazards/hazard';
import { parseMoney } from '../../core/numbers';
import {
  detailsOfHazard,
  detailsOfSighting,
  isComplete,
  suggestedEdit,
} from '../../core/reports/details';
import { measureOf, type HazardType } from '../../core/reports/types';
import {
  TOLL_GROUPS,
  VEHICLE_CLASSES,
  type VehicleCategory,
} from '../../core/vehicles/vehicles';
import { formatDecimal } from '../../i18n/format';
import { hoursText } from '../map/hazardFacts';
import { optionalNumber } from '../reports/optionalNumber';

/** A `MapEdit` while it is being typed. */
export interface EditForm {
  /** Null until the moderator has said what a change report is about. */
  action: MapEdit['action'] | null;
  hazardId: string | null;
  move: boolean;
  type: HazardType | null;
  bearingDeg: number | null;
  appliesTo: VehicleCategory[];
  value: string;
  /** In the order of VEHICLE_CLASSES. */
  limits: string[];
  /** In the order of TOLL_GROUPS. */
  fees: string[];
  hours: string;
}

const textOf = (figure?: number | null) =>
  typeof figure === 'number' ? formatDecimal(figure) : '';

function formOf(
  action: EditForm['action'],
  hazardId: string | null,
  details: Partial<HazardDetails>,
): EditForm {
  const { kind, subtype = '', bearingDeg = null, appliesTo = [] } = details;
  return {
    action,
    hazardId,
    move: false,
    type: kind ? { kind, subtype } : null,
    bearingDeg,
    appliesTo,
    value: textOf(details.value),
    limits: VEHICLE_CLASSES.map(name => textOf(details.limitsByClass?.[name])),
    fees: TOLL_GROUPS.map((_, i) => textOf(details.feeByGroup?.[i])),
    hours: hoursText(details.hours ?? ''),
  };
}

export function suggestedForm(
  sighting: Sighting,
  nearby: readonly Hazard[],
): EditForm {
  const edit = suggestedEdit(sighting, nearby);
  if (!edit) return formOf(null, null, {});
  return formOf(
    edit.action,
    edit.action === 'add' ? null : edit.hazardId,
    edit.details,
  );
}

/** The form for a nearby hazard, or for a new one. */
export function formFor(sighting: Sighting, target: Hazard | null): EditForm {
  const { bearingDeg, subtype } = sighting;
  if (!target)
    return formOf('add', null, detailsOfSighting(sighting) ?? { bearingDeg });
  const suggested = suggestedForm(sighting, [target]);
  if (suggested.hazardId) return suggested;
  return formOf(
    subtype === 'removed' ? 'remove' : 'correct',
    target.id,
    detailsOfHazard(target),
  );
}

/** Fields that the chosen type does not show are left out, whatever they hold. */
function typedDetails({ type, bearingDeg, appliesTo, ...texts }: EditForm) {
  const measure = type && measureOf(type);
  const limits = texts.limits
    .map((text, i) => [VEHICLE_CLASSES[i], optionalNumber(text)])
    .filter(([, kmh]) => measure === 'valueKmh' && kmh !== null);
  const fees = texts.fees.map(text => optionalNumber(text, parseMoney));
  const hasFees = type?.kind === 'toll' && fees.some(fee => fee !== null);
  return {
    ...type,
    bearingDeg,
    appliesTo,
    value: measure && optionalNumber(texts.value),
    limitsByClass: limits.length > 0 ? Object.fromEntries(limits) : null,
    feeByGroup: hasFees ? fees : null,
    hours: texts.hours.trim() || null,
  };
}

/** The edit, or else the paths of the fields that are wrong, such as `limitsByClass.bus`. */
export function readForm(form: EditForm): { edit?: MapEdit; wrong: string[] } {
  const { data: edit, error } = mapEditSchema.safeParse({
    ...form,
    details: typedDetails(form),
  });
  if (error) {
    const wrong = error.issues.map(({ path }) =>
      path.filter(key => key !== 'details').join('.'),
    );
    return { wrong };
  }
  return edit.action === 'remove' || isComplete(edit.details)
    ? { edit, wrong: [] }
    : { wrong: ['value'] };
}
