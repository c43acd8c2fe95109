import { mapColors } from '../../../src/shared/constants/theme';

export const PALETTES = {
  day: {
    ...mapColors.day,
    park: '#CFE8CF',
    house: '#DAE1E9',
    expressway: '#FFC56E',
  },
  night: {
    ...mapColors.night,
    park: '#0E2626',
    house: '#111E31',
    expressway: '#6A7FA3',
  },
  satellite: {
    land: '#38442F',
    water: '#16323F',
    street: '#74796C',
    mainRoad: '#A99F7C',
    casing: '#232B1E',
    label: '#FFFFFF',
    park: '#27401F',
    house: '#54503F',
    expressway: '#C2A868',
  },
};

export type Palette = Record<keyof typeof PALETTES.day, string>;
