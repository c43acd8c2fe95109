import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../shared/components/Icon';
import { Panel } from '../../../shared/components/Panel';
import { RoundButton } from '../../../shared/components/RoundButton';
import { Tappable } from '../../../shared/components/Tappable';
import { Text } from '../../../shared/components/Text';
import { radius, space } from '../../../shared/constants/theme';

export function SearchPill() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Panel style={styles.pill}>
      <Tappable
        style={styles.search}
        onPress={() => navigation.navigate('Search')}
      >
        <Icon name="magnify" color="accent" />
        <Text color="secondary" numberOfLines={1} style={styles.prompt}>
          {t('map.search')}
        </Text>
      </Tappable>
      <RoundButton
        kind="plain"
        icon="cog-outline"
        label={t('settings.title')}
        onPress={() => navigation.navigate('Settings')}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    paddingVertical: 0,
    borderRadius: radius.pill,
  },
  search: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.gutter,
  },
  prompt: { flex: 1 },
});
