import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../constants/theme';
import { Button } from './Button';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The action destroys something. */
  danger?: boolean;
  /** The action is under way, and the dialog cannot be closed. */
  busy?: boolean;
  onConfirm(): void;
  onCancel(): void;
  /** Shown under the message, such as the reason for a failure. */
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  onConfirm,
  onCancel,
  children,
}: Props) {
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      visible={visible}
      onRequestClose={() => busy || onCancel()}
    >
      <View style={styles.scrim}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.dialog}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text color="secondary">{message}</Text>
          {children}
          <View style={styles.buttons}>
            <Button
              kind={danger ? 'danger' : 'primary'}
              label={confirmLabel}
              busy={busy}
              onPress={onConfirm}
            />
            <Button
              kind="plain"
              label={cancelLabel ?? t('common.cancel')}
              disabled={busy}
              onPress={onCancel}
            />
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xxl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: sizes.column,
    borderRadius: radius.sheet,
    borderWidth: sizes.edge,
    borderColor: colors.edge,
    backgroundColor: colors.field,
  },
  content: { gap: space.sm, padding: space.lg, paddingBottom: space.md },
  buttons: { gap: space.xs, marginTop: space.md },
});
