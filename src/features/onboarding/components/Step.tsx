import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Page } from '../../../shared/components/Page';
import { Text } from '../../../shared/components/Text';
import { colors, radius, space } from '../../../shared/constants/theme';
import { useBackButton } from '../../../shared/hooks/useBackButton';

export const STEPS = ['vehicle', 'location', 'background'] as const;

interface Props {
  name: (typeof STEPS)[number];
  onBack(): void;
  onSkip?(): void;
  footer: ReactNode;
  children: ReactNode;
}

export function Step({ name, onBack, onSkip, footer, children }: Props) {
  const { t } = useTranslation();
  useBackButton(onBack);
  const reached = STEPS.indexOf(name);
  const progress = (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.progress', {
        step: reached + 1,
        steps: STEPS.length,
      })}
      style={styles.progress}
    >
      {STEPS.map((step, index) => (
        <View
          key={step}
          style={[styles.segment, index <= reached && styles.reached]}
        />
      ))}
    </View>
  );
  return (
    <Page
      key={name}
      title={progress}
      onBack={onBack}
      action={
        onSkip && (
          <Button
            kind="plain"
            label={t('onboarding.later')}
            onPress={onSkip}
            style={styles.skip}
          />
        )
      }
      footer={footer}
    >
      <View style={styles.intro}>
        <Text role="heading" variant="title">
          {t(`onboarding.${name}.title`)}
        </Text>
        <Text color="secondary">{t(`onboarding.${name}.why`)}</Text>
      </View>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row', gap: space.xs },
  segment: {
    flex: 1,
    height: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.divider,
  },
  reached: { backgroundColor: colors.accent },
  skip: { marginRight: -space.md },
  intro: { gap: space.sm },
});
