import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '../../../shared/components/RoundButton';
import { Text } from '../../../shared/components/Text';
import { stopDrive } from '../../../store/drive/session';
import { useDrive } from '../../../store/drive/state';
import { useScreenShape } from '../hooks/useScreenShape';
import { BottomBar } from './BottomBar';

/** The road under the vehicle, between Settings and the end of the drive. */
export function DriveBar() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { compact } = useScreenShape();
  const name = useDrive(({ state: { road } }) => road?.name || road?.ref);
  const populated = useDrive(({ state }) => state.populated);
  return (
    <BottomBar>
      <RoundButton
        kind="plain"
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
      <View accessible style={styles.road}>
        <Text
          variant={compact ? 'strong' : 'heading'}
          centered
          numberOfLines={populated ? 1 : 2}
        >
          {name || t('map.unnamedRoad')}
        </Text>
        {populated && (
          <Text color="secondary" centered numberOfLines={1}>
            {t('map.populated')}
          </Text>
        )}
      </View>
      <RoundButton
        kind="danger"
        icon="close"
        label={t('map.endDrive')}
        onPress={stopDrive}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  // Room for two lines, so that the bar keeps its height from road to road.
  road: { flex: 1, minHeight: 50, justifyContent: 'center' },
});
