import type { HazardDetails, MapEdit, Sighting } from '../api/reports';
import type { Hazard } from '../hazards/hazard';
import { isSameThing } from './duplicates';
import { measureOf, sameType } from './types';

/** What publishing a sighting as it stands would write. A change says too little for that. */
export function detailsOfSighting(sighting: Sighting): HazardDetails | null {
  if (sighting.kind === 'change') return null;
  const { kind, subtype, bearingDeg, value } = sighting;
  return {
    kind,
    subtype,
    bearingDeg,
    value,
    limitsByClass: null,
    appliesTo: [],
    hours: null,
    feeByGroup: null,
  };
}

export function detailsOfHazard(hazard: Hazard): HazardDetails {
  const { kind, subtype, bearingDeg, limitsByClass, hours } = hazard;
  const measure = measureOf(hazard);
  return {
    kind,
    subtype,
    bearingDeg,
    value: measure && hazard[measure],
    limitsByClass,
    appliesTo: [...hazard.appliesTo],
    hours,
    feeByGroup: hazard.feeByGroup && [...hazard.feeByGroup],
  };
}

/**
 * A sighting adds a hazard, unless the map has it already: that one then takes the
 * reported figure and keeps its vehicles and hours.
 */
export function suggestedEdit(
  sighting: Sighting,
  nearby: readonly Hazard[],
): Exclude<MapEdit, { action: 'remove' }> | null {
  const seen = detailsOfSighting(sighting);
  if (!seen) return null;
  const known = nearby.find(hazard =>
    isSameThing(sighting, {
      ...hazard,
      bearingDeg: hazard.bearingDeg ?? sighting.bearingDeg,
    }),
  );
  if (!known) return { action: 'add', details: seen };
  const details = detailsOfHazard(known);
  const agrees = seen.value === null || seen.value === details.value;
  return {
    action: 'correct',
    hazardId: known.id,
    details: agrees
      ? details
      : { ...details, value: seen.value, limitsByClass: null },
    move: false,
  };
}

/** Whether the alert has its figure. A speed limit may give one for each class instead. */
export const isComplete = (details: HazardDetails): boolean =>
  measureOf(details) === null ||
  details.value !== null ||
  (details.kind === 'speed_limit' &&
    Object.keys(details.limitsByClass ?? {}).length > 0);

const NO_FIGURES = {
  valueKmh: null,
  limitsByClass: null,
  restrictHeightM: null,
  restrictWidthM: null,
  restrictWeightT: null,
  feeByClass: null,
  feeByGroup: null,
};

/** Figures that a moderator does not edit, such as a camera's limit, last until the type changes. */
export function withDetails(hazard: Hazard, details: HazardDetails): Hazard {
  const { value, limitsByClass, feeByGroup, ...common } = details;
  const measure = measureOf(details);
  return {
    ...hazard,
    ...(!sameType(hazard, details) && NO_FIGURES),
    ...common,
    ...(measure && { [measure]: value }),
    ...(measure === 'valueKmh' && { limitsByClass }),
    ...(details.kind === 'toll' && { feeByGroup }),
  };
}
