import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { vehicleOf } from '../../../core/vehicles/vehicles';
import { formatDecimal } from '../../../i18n/format';
import { Row } from '../../../shared/components/Row';
import { Section } from '../../../shared/components/Section';
import { VehiclePicture } from '../../../shared/components/VehiclePicture';
import { space } from '../../../shared/constants/theme';
import { useSettings } from '../../../store/settings';
import { NumberField } from './NumberField';

const DIMENSIONS = ['heightM', 'widthM', 'weightT'] as const;
const FIELD_WIDTH = 100;

export function VehicleSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const category = useSettings(settings => settings.vehicle);
  return (
    <Section
      title={t('settings.vehicle.title')}
      note={t('settings.vehicle.note')}
    >
      <Row
        leading={<VehiclePicture category={category} width={80} />}
        title={t(`vehicles.${category}.name`)}
        subtitle={t(`vehicles.${category}.detail`)}
        onPress={() => navigation.navigate('Vehicle')}
      />
      <View key={category} style={styles.fields}>
        {DIMENSIONS.map(name => (
          <View
            key={name}
            style={[styles.field, { flexBasis: FIELD_WIDTH * fontScale }]}
          >
            <NumberField
              name={name}
              label={t(`settings.vehicle.${name}`)}
              unit={t(
                name === 'weightT'
                  ? 'settings.vehicle.tonnes'
                  : 'settings.vehicle.metres',
              )}
              placeholder={formatDecimal(vehicleOf(category)[name])}
            />
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.md,
    columnGap: space.sm,
    padding: space.md,
  },
  field: { flexGrow: 1 },
});
