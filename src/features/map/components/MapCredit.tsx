import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../../shared/components/Text';
import { colors, radius, space } from '../../../shared/constants/theme';

export const CREDIT_HEIGHT = 14;

/** OpenStreetMap's licence asks for this wherever its data is drawn. */
export function MapCredit(corner: { right: number; bottom: number }) {
  const { t } = useTranslation();
  return (
    <Text
      variant="small"
      allowFontScaling={false}
      style={[styles.credit, corner]}
    >
      {t('map.credit')}
    </Text>
  );
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    pointerEvents: 'none',
    paddingHorizontal: space.xs,
    borderRadius: radius.tag,
    backgroundColor: colors.scrim,
    fontSize: 10,
    lineHeight: CREDIT_HEIGHT,
  },
});
