import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  VEHICLE_CATEGORIES,
  type VehicleCategory,
} from '../../../core/vehicles/vehicles';
import { Chip } from '../../../shared/components/Chip';
import { Choices } from '../../../shared/components/Choices';
import { space } from '../../../shared/constants/theme';

const SCOPES = ['all', 'some'] as const;

interface Props {
  /** Empty means every vehicle that such a sign binds by law. */
  value: readonly VehicleCategory[];
  onChange(categories: VehicleCategory[]): void;
}

export function VehiclesField({ value, onChange }: Props) {
  const { t } = useTranslation();
  const [opened, setOpened] = useState(false);
  const listed = opened || value.length > 0;

  function toggle(category: VehicleCategory) {
    setOpened(true);
    onChange(
      VEHICLE_CATEGORIES.filter(
        each => value.includes(each) !== (each === category),
      ),
    );
  }

  return (
    <>
      <Choices
        label={t('reports.review.vehicles.label')}
        options={SCOPES.map(scope => ({
          value: scope,
          label: t(`reports.review.vehicles.${scope}`),
        }))}
        value={listed ? 'some' : 'all'}
        onChange={scope => {
          setOpened(scope === 'some');
          if (scope === 'all') onChange([]);
        }}
      />
      {listed && (
        <View style={styles.chips}>
          {VEHICLE_CATEGORIES.map(category => (
            <Chip
              key={category}
              role="checkbox"
              label={t(`vehicles.${category}.name`)}
              selected={value.includes(category)}
              onPress={() => toggle(category)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
