import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { colors, radius } from '../../../shared/constants/theme';

export function Photo({ base64 }: { base64: string }) {
  const { t } = useTranslation();
  return (
    <Image
      accessible
      aria-label={t('reports.photo.alt')}
      resizeMode="contain"
      source={{ uri: `data:image/jpeg;base64,${base64}` }}
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({
  photo: {
    width: '100%',
    aspectRatio: 4 / 3,
    borderRadius: radius.tag,
    backgroundColor: colors.scrim,
  },
});
