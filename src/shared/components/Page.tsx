import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../constants/theme';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

interface Props {
  /** Text, or something to stand in its place, such as a search box. */
  title: ReactNode;
  /** At the right of the header. */
  action?: ReactNode;
  /** Stays above the keyboard while the content scrolls. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a list; it then gets no padding. */
  scroll?: boolean;
  /** Replaces going back a screen; null hides the button. */
  onBack?: (() => void) | null;
  children: ReactNode;
}

export function Page({
  title,
  action,
  footer,
  scroll = true,
  onBack,
  children,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SafeAreaView style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <View style={styles.header}>
          {onBack !== null && (
            <RoundButton
              kind="plain"
              icon="arrow-left"
              label={t('common.back')}
              onPress={onBack ?? navigation.goBack}
            />
          )}
          <View style={styles.fill}>
            {typeof title === 'string' ? (
              <Text role="heading" variant="heading" numberOfLines={2}>
                {title}
              </Text>
            ) : (
              title
            )}
          </View>
          {action}
        </View>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            // The iOS number pad has no return key.
            keyboardDismissMode="interactive"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.column,
  },
  header: {
    minHeight: sizes.primaryTouch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingLeft: space.xs,
    paddingRight: space.md,
  },
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.lg,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
});
