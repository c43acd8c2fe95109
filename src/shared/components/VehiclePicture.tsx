import type { VehicleCategory } from '../../core/vehicles/vehicles';
import { VEHICLE_ASPECT, VEHICLES } from '../drawings/vehicles';
import { Drawing } from './Drawing';

interface Props {
  category: VehicleCategory;
  width: number;
}

export function VehiclePicture({ category, width }: Props) {
  return (
    <Drawing
      svg={VEHICLES[category]}
      width={width}
      height={width / VEHICLE_ASPECT}
    />
  );
}
