import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Page } from '../../../shared/components/Page';
import { Row } from '../../../shared/components/Row';
import { Section } from '../../../shared/components/Section';
import type { ScreenProps } from '../../../shared/navigation';
import { useUser } from '../../../store/account/state';
import { useSignIn } from '../hooks/useSignIn';

const PROVIDERS = ['google', 'apple'] as const;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const { attempt, start } = useSignIn();
  const waitingFor = attempt && !attempt.setback ? attempt.provider : null;

  // A late success must not close the privacy page on top of this one.
  const signedIn = useUser() !== null;
  const inFront = useIsFocused();
  useEffect(() => {
    if (signedIn && inFront) navigation.goBack();
  }, [signedIn, inFront, navigation]);

  return (
    <Page
      title={t('account.signIn.title')}
      footer={PROVIDERS.map(provider => (
        <Button
          key={provider}
          kind="secondary"
          icon={provider}
          label={t(`account.signIn.${provider}`)}
          busy={waitingFor === provider}
          disabled={waitingFor !== null}
          onPress={() => start(provider)}
        />
      ))}
    >
      {attempt?.setback && (
        <Banner
          tone={attempt.setback === 'cancelled' ? 'info' : 'caution'}
          text={t(`account.signIn.${attempt.setback}`)}
          action={{
            label: t('common.retry'),
            onPress: () => start(attempt.provider),
          }}
        />
      )}
      <Section title={t('account.signIn.why')} note={t('account.signIn.guest')}>
        <Row
          icon="flag-outline"
          title={t('account.signIn.report')}
          subtitle={t('account.signIn.reportHint')}
        />
        <Row
          icon="cloud-sync-outline"
          title={t('account.signIn.sync')}
          subtitle={t('account.signIn.syncHint')}
        />
      </Section>
      <Section>
        <Row
          icon="shield-lock-outline"
          title={t('account.signIn.privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
      </Section>
    </Page>
  );
}
