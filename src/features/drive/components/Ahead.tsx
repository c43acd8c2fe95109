import { StyleSheet, View } from 'react-native';
import { space } from '../../../shared/constants/theme';
import { useDeep } from '../../../shared/hooks/useDeep';
import { useDrive } from '../../../store/drive/state';
import { upcoming } from '../upcoming';
import { AheadPill } from './AheadPill';
import { AlertCard } from './AlertCard';

export function CurrentAlert() {
  const alert = useDrive(useDeep(({ state }) => upcoming(state).alert));
  return alert && <AlertCard {...alert} />;
}

/** On a crowded screen, what has not alerted yet makes way for the card. */
export function ThingsAhead({ crowded }: { crowded?: boolean }) {
  const items = useDrive(
    useDeep(({ state }) => {
      const { alert, following } = upcoming(state);
      return crowded && alert
        ? following.filter(item => item.alerted)
        : following;
    }),
  );
  if (items.length === 0) return null;
  return (
    <View testID="ahead" style={styles.pills}>
      {items.map(item => (
        <AheadPill key={item.hazard.id} {...item} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: {
    pointerEvents: 'none',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.xs,
  },
});
