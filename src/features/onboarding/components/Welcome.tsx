import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../../shared/components/Button';
import { Drawing } from '../../../shared/components/Drawing';
import { Icon } from '../../../shared/components/Icon';
import { Text } from '../../../shared/components/Text';
import { colors, sizes, space } from '../../../shared/constants/theme';
import { LOGO } from '../../../shared/drawings/logo';
import { ROAD_AHEAD } from '../../../shared/drawings/roadAhead';

/** The height that the words and the button need; the picture takes what is left. */
const WORDS_HEIGHT = 370;
const MIN_PICTURE = 140;

export function Welcome({ onStart }: { onStart(): void }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const fullSize = Math.min(width, sizes.column) - 2 * space.md;
  const picture = Math.min(fullSize, height - WORDS_HEIGHT);
  return (
    <SafeAreaView style={styles.page}>
      <View style={styles.column}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <View style={styles.line}>
            <Drawing svg={LOGO} width={32} />
            <Text variant="title">{t('common.appName')}</Text>
          </View>
          <View style={styles.picture}>
            {picture >= MIN_PICTURE && (
              <Drawing svg={ROAD_AHEAD} width={picture} />
            )}
          </View>
          <Text
            role="heading"
            variant={picture < fullSize ? 'title' : 'display'}
          >
            {t('onboarding.welcome.title')}
          </Text>
          <Text color="secondary">{t('onboarding.welcome.text')}</Text>
          <View style={[styles.line, styles.language]}>
            <Icon name="account-voice" color="accent" />
            <Text variant="label" style={styles.fill}>
              {t('onboarding.welcome.language')}
            </Text>
          </View>
        </ScrollView>
        <Button
          label={t('onboarding.welcome.start')}
          onPress={onStart}
          style={styles.start}
        />
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: sizes.column },
  content: { flexGrow: 1, gap: space.sm, padding: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  picture: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  language: { marginTop: space.xs },
  fill: { flex: 1 },
  start: { marginHorizontal: space.md, marginBottom: space.sm },
});
