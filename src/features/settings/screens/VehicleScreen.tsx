import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { VehicleCategory } from '../../../core/vehicles/vehicles';
import { ConfirmDialog } from '../../../shared/components/ConfirmDialog';
import { Page } from '../../../shared/components/Page';
import type { ScreenProps } from '../../../shared/navigation';
import { chooseVehicle, useSettings } from '../../../store/settings';
import { VehiclePicker } from '../components/VehiclePicker';

export function VehicleScreen({ navigation }: ScreenProps<'Vehicle'>) {
  const { t } = useTranslation();
  const { vehicle, heightM, widthM, weightT, tollGroup } = useSettings();
  const corrected = (heightM ?? widthM ?? weightT ?? tollGroup) !== null;
  const [unconfirmed, setUnconfirmed] = useState<VehicleCategory | null>(null);

  const choose = (category: VehicleCategory) => {
    setUnconfirmed(null);
    chooseVehicle(category);
    navigation.goBack();
  };

  return (
    <Page title={t('settings.vehicle.choose')}>
      <VehiclePicker
        value={vehicle}
        onChange={category =>
          corrected && category !== vehicle
            ? setUnconfirmed(category)
            : choose(category)
        }
      />
      {unconfirmed && (
        <ConfirmDialog
          visible
          title={t('settings.vehicle.change.title', {
            name: t(`vehicles.${unconfirmed}.name`),
          })}
          message={t('settings.vehicle.change.message')}
          confirmLabel={t('settings.vehicle.change.confirm')}
          onConfirm={() => choose(unconfirmed)}
          onCancel={() => setUnconfirmed(null)}
        />
      )}
    </Page>
  );
}
