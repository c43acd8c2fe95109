import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Page } from '../../../shared/components/Page';
import { Row } from '../../../shared/components/Row';
import { Section } from '../../../shared/components/Section';
import libraries from '../libraries.json';

const OSM_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';
const CREDITS = ['baseMap', 'routing', 'font', 'icons'] as const;

export function LicencesScreen() {
  const { t } = useTranslation();
  return (
    <Page title={t('legal.licences.title')}>
      <Section title={t('legal.licences.sources')}>
        <Row
          title={t('legal.licences.osm.title')}
          subtitle={t('legal.licences.osm.text')}
          onPress={() => Linking.openURL(OSM_COPYRIGHT_URL).catch(console.warn)}
        />
        {CREDITS.map(credit => (
          <Row
            key={credit}
            title={t(`legal.licences.${credit}.title`)}
            subtitle={t(`legal.licences.${credit}.text`)}
          />
        ))}
      </Section>
      <Section title={t('legal.licences.libraries')}>
        {libraries.map(({ name, licence, holder }) => (
          <Row
            key={name}
            title={name}
            subtitle={[licence, holder].filter(Boolean).join(' · ')}
          />
        ))}
      </Section>
    </Page>
  );
}
