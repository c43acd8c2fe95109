import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { VehicleCategory } from '../../../core/vehicles/vehicles';
import { Button } from '../../../shared/components/Button';
import { Text } from '../../../shared/components/Text';
import { requestPermission } from '../../../store/permissions';
import { chooseVehicle, useOnboarding } from '../../../store/settings';
import { WhatLeaves } from '../../legal/components/WhatLeaves';
import { BackgroundSection } from '../../settings/components/BackgroundSection';
import { VehiclePicker } from '../../settings/components/VehiclePicker';
import { Step, STEPS } from '../components/Step';
import { Welcome } from '../components/Welcome';

export function OnboardingScreen() {
  const { t } = useTranslation();
  const [index, setIndex] = useState(-1);
  // Nothing is preselected: a rider who skipped past a car would get a car's limits.
  const [vehicle, setVehicle] = useState<VehicleCategory | null>(null);
  const next = () => setIndex(index + 1);
  const back = () => setIndex(index - 1);

  const pick = (category: VehicleCategory) => {
    setVehicle(category);
    chooseVehicle(category);
  };

  switch (STEPS[index]) {
    case undefined:
      return <Welcome onStart={next} />;
    case 'vehicle':
      return (
        <Step
          name="vehicle"
          onBack={back}
          footer={
            <Button
              label={t('onboarding.next')}
              disabled={!vehicle}
              onPress={next}
            />
          }
        >
          <VehiclePicker value={vehicle} onChange={pick} />
        </Step>
      );
    case 'location':
      return (
        <Step
          name="location"
          onBack={back}
          onSkip={next}
          footer={
            <Button
              icon="crosshairs-gps"
              label={t('onboarding.location.allow')}
              onPress={() => requestPermission('location').finally(next)}
            />
          }
        >
          <WhatLeaves />
        </Step>
      );
    case 'background':
      return (
        <Step
          name="background"
          onBack={back}
          footer={
            <Button
              label={t('onboarding.finish')}
              onPress={() => useOnboarding.setState({ done: true })}
            />
          }
        >
          <BackgroundSection />
          <Text variant="caption" color="secondary">
            {t('legal.disclaimer')}
          </Text>
        </Step>
      );
  }
}
