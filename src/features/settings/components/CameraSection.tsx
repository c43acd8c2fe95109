import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SETTING_RANGES } from '../../../core/settings/settings';
import { formatDistance } from '../../../i18n/format';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { changeSettings, useSettings } from '../../../store/settings';
import { SliderRow } from './SliderRow';

export function CameraSection() {
  const { t } = useTranslation();
  const value = useSettings(settings => settings.cameraWarnM);
  return (
    <Section
      padded
      title={t('settings.camera.title')}
      note={t('settings.camera.note')}
    >
      <View>
        <Text variant="strong">{t('settings.camera.distance')}</Text>
        <SliderRow
          label={t('settings.camera.distance')}
          range={SETTING_RANGES.cameraWarnM}
          step={100}
          value={value}
          format={formatDistance}
          onChange={cameraWarnM => changeSettings({ cameraWarnM })}
        />
      </View>
    </Section>
  );
}
