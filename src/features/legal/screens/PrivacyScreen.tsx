import { useTranslation } from 'react-i18next';
import { Page } from '../../../shared/components/Page';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { WhatLeaves } from '../components/WhatLeaves';

const TOPICS = ['phone', 'server', 'choices'] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('legal.privacy.title')}>
      <Text>{t('legal.privacy.summary')}</Text>
      <WhatLeaves />
      {TOPICS.map(topic => (
        <Section key={topic} padded title={t(`legal.privacy.${topic}.title`)}>
          <Text>{t(`legal.privacy.${topic}.text`)}</Text>
        </Section>
      ))}
    </Page>
  );
}
