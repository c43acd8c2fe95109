import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, shadows, sizes, space } from '../constants/theme';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

interface Props extends ViewProps {
  title?: string;
  onClose?(): void;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
}

/** A panel at the foot of a map screen. It is laid out by flex, so put it last in the column. */
export function Sheet({
  title,
  onClose,
  footer,
  children,
  style,
  ...rest
}: Props) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  return (
    <View
      style={[
        styles.sheet,
        width > height && styles.turned,
        { paddingBottom: Math.max(bottom, space.md) },
        style,
      ]}
      {...rest}
    >
      {title !== undefined && (
        <View style={styles.header}>
          <Text
            role="heading"
            variant="heading"
            numberOfLines={3}
            style={styles.title}
          >
            {title}
          </Text>
          {onClose && (
            <View style={styles.close}>
              <RoundButton
                kind="plain"
                icon="close"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
          )}
        </View>
      )}
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
    maxHeight: '70%',
    marginTop: 'auto',
    gap: space.md,
    paddingTop: space.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: sizes.edge,
    borderColor: colors.edge,
    backgroundColor: colors.page,
    boxShadow: shadows.panel,
  },
  turned: { maxHeight: '80%' },
  header: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.md },
  title: { flex: 1, alignSelf: 'center' },
  close: { margin: -space.sm },
  scrollView: { flexGrow: 0 },
  content: { gap: space.md, paddingHorizontal: space.md },
  footer: { gap: space.sm, paddingHorizontal: space.md },
});
