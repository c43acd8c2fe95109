// Written by `npm run assets`.
import type { ImageRequireSource } from 'react-native';
import type { MarkerIcon } from '../../drawings/markers';
import camera_monitoring from './camera_monitoring.png';
import camera_red_light from './camera_red_light.png';
import camera_violation from './camera_violation.png';
import charging from './charging.png';
import destination from './destination.png';
import fuel from './fuel.png';
import hoang_sa from './hoang_sa.png';
import level_crossing from './level_crossing.png';
import limit from './limit.png';
import limit_10 from './limit_10.png';
import limit_100 from './limit_100.png';
import limit_110 from './limit_110.png';
import limit_120 from './limit_120.png';
import limit_15 from './limit_15.png';
import limit_20 from './limit_20.png';
import limit_25 from './limit_25.png';
import limit_30 from './limit_30.png';
import limit_35 from './limit_35.png';
import limit_40 from './limit_40.png';
import limit_45 from './limit_45.png';
import limit_5 from './limit_5.png';
import limit_50 from './limit_50.png';
import limit_55 from './limit_55.png';
import limit_60 from './limit_60.png';
import limit_70 from './limit_70.png';
import limit_80 from './limit_80.png';
import limit_90 from './limit_90.png';
import limit_end from './limit_end.png';
import max_height from './max_height.png';
import max_weight from './max_weight.png';
import max_width from './max_width.png';
import no_entry from './no_entry.png';
import no_entry_bus from './no_entry_bus.png';
import no_entry_car from './no_entry_car.png';
import no_entry_motorcycle from './no_entry_motorcycle.png';
import no_entry_truck from './no_entry_truck.png';
import no_left_turn from './no_left_turn.png';
import no_left_turn_car from './no_left_turn_car.png';
import no_overtaking from './no_overtaking.png';
import no_overtaking_end from './no_overtaking_end.png';
import no_overtaking_truck from './no_overtaking_truck.png';
import no_parking from './no_parking.png';
import no_right_turn from './no_right_turn.png';
import no_right_turn_car from './no_right_turn_car.png';
import no_stopping from './no_stopping.png';
import no_straight_on from './no_straight_on.png';
import no_u_turn from './no_u_turn.png';
import no_u_turn_car from './no_u_turn_car.png';
import place from './place.png';
import puck from './puck.png';
import puck_still from './puck_still.png';
import report from './report.png';
import rest from './rest.png';
import toll from './toll.png';
import truong_sa from './truong_sa.png';
import waypoint from './waypoint.png';
import zone_entry from './zone_entry.png';
import zone_exit from './zone_exit.png';

type Name = MarkerIcon | 'puck' | 'puck_still';

export const markerImages: Record<Name, ImageRequireSource> = {
  camera_monitoring,
  camera_red_light,
  camera_violation,
  charging,
  destination,
  fuel,
  hoang_sa,
  level_crossing,
  limit,
  limit_10,
  limit_100,
  limit_110,
  limit_120,
  limit_15,
  limit_20,
  limit_25,
  limit_30,
  limit_35,
  limit_40,
  limit_45,
  limit_5,
  limit_50,
  limit_55,
  limit_60,
  limit_70,
  limit_80,
  limit_90,
  limit_end,
  max_height,
  max_weight,
  max_width,
  no_entry,
  no_entry_bus,
  no_entry_car,
  no_entry_motorcycle,
  no_entry_truck,
  no_left_turn,
  no_left_turn_car,
  no_overtaking,
  no_overtaking_end,
  no_overtaking_truck,
  no_parking,
  no_right_turn,
  no_right_turn_car,
  no_stopping,
  no_straight_on,
  no_u_turn,
  no_u_turn_car,
  place,
  puck,
  puck_still,
  report,
  rest,
  toll,
  truong_sa,
  waypoint,
  zone_entry,
  zone_exit,
};
