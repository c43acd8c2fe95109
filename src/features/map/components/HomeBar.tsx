import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Tappable } from '../../../shared/components/Tappable';
import { Text } from '../../../shared/components/Text';
import { VehiclePicture } from '../../../shared/components/VehiclePicture';
import { space } from '../../../shared/constants/theme';
import { startDrive } from '../../../store/drive/session';
import { requestPermission, usePermissions } from '../../../store/permissions';
import { useSettings } from '../../../store/settings';
import { BottomBar } from '../../drive/components/BottomBar';

const located = () => usePermissions.getState().location === 'granted';

async function driveIfLocated(): Promise<void> {
  if (!located()) await requestPermission('location');
  if (located()) startDrive();
}

/** The vehicle that alerts are chosen for, and the Drive button. */
export function HomeBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const category = useSettings(settings => settings.vehicle);
  const name = t(`vehicles.${category}.name`);
  return (
    <BottomBar>
      <Tappable
        aria-label={t('map.changeVehicle', { name })}
        style={styles.vehicle}
        onPress={() => navigation.navigate('Vehicle')}
      >
        <VehiclePicture category={category} width={52} />
        <Text variant="label" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
      </Tappable>
      <Button icon="steering" label={t('map.drive')} onPress={driveIfLocated} />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  vehicle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.sm,
  },
  name: { flex: 1 },
});
