import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '../../../shared/components/RoundButton';
import { BottomBar } from './BottomBar';

interface Props {
  endLabel: string;
  onEnd(): void;
  children: ReactNode;
}

/** Renders `children` between the Settings button and the button that ends a drive or trip. */
export function DriveControlBar({ endLabel, onEnd, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <BottomBar>
      <RoundButton
        kind="plain"
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
      <View accessible style={styles.content}>
        {children}
      </View>
      <RoundButton
        kind="danger"
        icon="close"
        label={endLabel}
        onPress={onEnd}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  // minHeight fits two text lines, so the bar's height does not depend on its content.
  content: { flex: 1, minHeight: 50, justifyContent: 'center' },
});
