import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Panel } from '../../../shared/components/Panel';
import { space } from '../../../shared/constants/theme';

/** The row that floats at the foot of the driving view. */
export function BottomBar({ children }: { children: ReactNode }) {
  return <Panel style={styles.bar}>{children}</Panel>;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 6,
    paddingVertical: 6,
    borderRadius: 36,
  },
});
