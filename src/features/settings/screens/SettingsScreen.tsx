import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { Page } from '../../../shared/components/Page';
import { Row } from '../../../shared/components/Row';
import { Section } from '../../../shared/components/Section';
import type { ScreenProps } from '../../../shared/navigation';
import { AccountSection } from '../../account/components/AccountSection';
import { BackgroundSection } from '../components/BackgroundSection';
import { CameraSection } from '../components/CameraSection';
import { SoundSection } from '../components/SoundSection';
import { TollSection } from '../components/TollSection';
import { VehicleSection } from '../components/VehicleSection';
import { VoiceSection } from '../components/VoiceSection';
import { useUnsavedNotice } from '../hooks/useUnsavedNotice';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const unsaved = useUnsavedNotice();
  return (
    <Page
      title={t('settings.title')}
      footer={unsaved && <Banner {...unsaved} />}
    >
      <VehicleSection />
      <SoundSection />
      <CameraSection />
      <VoiceSection />
      <TollSection />
      <BackgroundSection title={t('settings.background')} />
      <AccountSection />
      <Section title={t('settings.about')} note={t('legal.disclaimer')}>
        <Row
          icon="shield-lock-outline"
          title={t('legal.privacy.title')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <Row
          icon="scale-balance"
          title={t('legal.licences.title')}
          onPress={() => navigation.navigate('Licences')}
        />
      </Section>
    </Page>
  );
}
