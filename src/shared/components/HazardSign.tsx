import type { Hazard } from '../../core/hazards/hazard';
import type { Vehicle } from '../../core/vehicles/vehicles';
import { drawHazard } from '../drawings/hazards';
import { Drawing } from './Drawing';

interface Props {
  hazard: Hazard;
  vehicle: Vehicle;
  size: number;
}

export function HazardSign({ hazard, vehicle, size }: Props) {
  return <Drawing svg={drawHazard(hazard, vehicle)} width={size} />;
}
