import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SETTING_RANGES } from '../../../core/settings/settings';
import { SOUND_GROUPS, type SoundGroup } from '../../../core/speech/prompt';
import type { IconName } from '../../../shared/components/Icon';
import { RoundButton } from '../../../shared/components/RoundButton';
import { Row } from '../../../shared/components/Row';
import { Section } from '../../../shared/components/Section';
import { Toggle } from '../../../shared/components/Toggle';
import { space } from '../../../shared/constants/theme';
import { previewSound } from '../../../store/drive/voice';
import { changeSettings, useSettings } from '../../../store/settings';
import { SliderRow } from './SliderRow';

const ICONS: Record<SoundGroup, IconName> = {
  speeding: 'speedometer',
  camera: 'cctv',
  sign: 'sign-direction',
  nav: 'navigation-variant-outline',
};

function GroupControls({ group }: { group: SoundGroup }) {
  const { t } = useTranslation();
  const { volumes, enabled } = useSettings();
  const name = t(`settings.sound.${group}`);
  return (
    <>
      <Row
        icon={ICONS[group]}
        title={name}
        trailing={
          <Toggle
            label={name}
            value={enabled[group]}
            onChange={on =>
              changeSettings({ enabled: { ...enabled, [group]: on } })
            }
          />
        }
      />
      <View style={styles.volume}>
        <RoundButton
          kind="plain"
          icon="play-circle-outline"
          label={t('settings.sound.preview', { name })}
          disabled={!enabled[group] || volumes[group] === 0}
          onPress={() => previewSound(group)}
        />
        <View style={styles.slider}>
          <SliderRow
            label={t('settings.sound.volume', { name })}
            range={SETTING_RANGES.volume}
            step={5}
            value={volumes[group]}
            format={volume => `${volume}%`}
            idle={!enabled[group]}
            onChange={volume =>
              changeSettings({ volumes: { ...volumes, [group]: volume } })
            }
          />
        </View>
      </View>
    </>
  );
}

export function SoundSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.sound.title')} note={t('settings.sound.note')}>
      {SOUND_GROUPS.map(group => (
        <GroupControls key={group} group={group} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  volume: {
    flexDirection: 'row',
    gap: space.xs,
    marginTop: -space.xs,
    paddingLeft: space.xs,
    paddingRight: space.md,
    paddingBottom: space.xs,
  },
  slider: { flex: 1 },
});
