import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SETTING_RANGES, type Settings } from '../../../core/settings/settings';
import { SOUND_GROUPS } from '../../../core/speech/prompt';
import { formatDecimal } from '../../../i18n/format';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Choices } from '../../../shared/components/Choices';
import { Section } from '../../../shared/components/Section';
import { StateView } from '../../../shared/components/StateView';
import { Text } from '../../../shared/components/Text';
import { services } from '../../../shared/services';
import { previewSound, useVoices } from '../../../store/drive/voice';
import { changeSettings, useSettings } from '../../../store/settings';
import { SliderRow } from './SliderRow';

export function VoiceSection() {
  const { t } = useTranslation();
  const { voices } = useVoices();
  const { voiceId, speechRate, enabled, volumes } = useSettings();
  const voice = voices?.find(({ id }) => id === voiceId) ?? voices?.[0];
  const audible = SOUND_GROUPS.filter(
    group => enabled[group] && volumes[group] > 0,
  ).pop();

  const preview = () => voice && audible && previewSound(audible);
  const changeAloud = (change: Partial<Settings>) => {
    changeSettings(change);
    preview();
  };

  return (
    <Section padded title={t('settings.voice.title')}>
      {!voices && (
        <StateView kind="loading" title={t('settings.voice.loading')} />
      )}
      {voices?.length === 0 && (
        <Banner
          tone="caution"
          icon="account-voice-off"
          text={t('settings.voice.missing')}
          action={{
            label: t('settings.voice.install'),
            onPress: () => services().speech.installVoice(),
          }}
        />
      )}
      {voices?.length === 0 && (
        <Text variant="caption" color="secondary">
          {t('settings.voice.howToInstall')}
        </Text>
      )}
      {voices && voice && (
        <Choices
          label={t('settings.voice.choose')}
          options={voices.map(({ id, name }) => ({ value: id, label: name }))}
          value={voice.id}
          onChange={id => changeAloud({ voiceId: id })}
        />
      )}
      <View>
        <Text variant="strong">{t('settings.voice.rate')}</Text>
        <SliderRow
          label={t('settings.voice.rate')}
          range={SETTING_RANGES.speechRate}
          step={0.1}
          value={speechRate}
          format={rate => `${formatDecimal(rate)}×`}
          onChange={rate => changeAloud({ speechRate: rate })}
        />
      </View>
      {voice && (
        <Button
          kind="secondary"
          icon="play"
          label={t(
            audible ? 'settings.voice.preview' : 'settings.voice.allMuted',
          )}
          disabled={!audible}
          onPress={preview}
        />
      )}
    </Section>
  );
}
