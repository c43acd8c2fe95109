import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  VEHICLE_CATEGORIES,
  type VehicleCategory,
} from '../../../core/vehicles/vehicles';
import { Icon } from '../../../shared/components/Icon';
import { Tappable } from '../../../shared/components/Tappable';
import { Text } from '../../../shared/components/Text';
import { VehiclePicture } from '../../../shared/components/VehiclePicture';
import {
  colors,
  radius,
  shadows,
  sizes,
  space,
} from '../../../shared/constants/theme';

interface Props {
  value: VehicleCategory | null;
  onChange(category: VehicleCategory): void;
}

export function VehiclePicker({ value, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('settings.vehicle.choose')}
      style={styles.grid}
    >
      {VEHICLE_CATEGORIES.map(category => (
        <View key={category} style={styles.cell}>
          <Tappable
            role="radio"
            aria-checked={category === value}
            onPress={() => onChange(category)}
            style={[styles.tile, category === value && styles.chosen]}
          >
            <VehiclePicture category={category} width={104} />
            <Text variant="strong" centered style={styles.name}>
              {t(`vehicles.${category}.name`)}
            </Text>
            <Text variant="small" color="secondary" centered>
              {t(`vehicles.${category}.detail`)}
            </Text>
            {category === value && (
              <View style={styles.tick}>
                <Icon name="check-circle" size={20} color="edge" />
              </View>
            )}
          </Tappable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '50%', padding: space.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.gutter,
    borderRadius: radius.card,
    borderWidth: sizes.edge,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  chosen: {
    borderColor: colors.edge,
    backgroundColor: colors.card,
    boxShadow: shadows.glow,
  },
  name: { marginTop: space.xs },
  tick: { position: 'absolute', top: space.xs, right: space.xs },
});
