import { StyleSheet, View } from 'react-native';
import type { Hazard } from '../../../core/hazards/hazard';
import { hazardTitle } from '../../../i18n/hazardText';
import { HazardSign } from '../../../shared/components/HazardSign';
import { Sheet } from '../../../shared/components/Sheet';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { useSettings, useVehicle } from '../../../store/settings';
import { hazardFacts } from '../hazardFacts';

interface Props {
  hazard: Hazard;
  onClose(): void;
}

export function HazardSheet({ hazard, onClose }: Props) {
  const vehicle = useVehicle();
  const balanceVnd = useSettings(settings => settings.etcBalanceVnd);
  return (
    <Sheet title={hazardTitle(hazard, vehicle)} onClose={onClose}>
      <View style={styles.body}>
        <HazardSign hazard={hazard} vehicle={vehicle} size={56} />
        <View style={styles.facts}>
          {hazardFacts(hazard, vehicle, balanceVnd).map(({ label, value }) => (
            <View key={label} accessible style={styles.fact}>
              <Text variant="caption" color="secondary">
                {label}
              </Text>
              <Text variant="strong">{value}</Text>
            </View>
          ))}
        </View>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  body: { flexDirection: 'row', gap: space.md },
  facts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: space.sm,
    columnGap: space.md,
  },
  fact: { maxWidth: '100%' },
});
