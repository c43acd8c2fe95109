import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../shared/components/Button';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Row';
import { Toggle } from '../../../shared/components/Toggle';
import { sizes, space } from '../../../shared/constants/theme';
import { requestPermission, usePermissions } from '../../../store/permissions';
import { changeSettings, useSettings } from '../../../store/settings';

const ICONS = {
  backgroundLocation: 'cellphone-lock',
  notifications: 'bell-outline',
  battery: 'battery-check-outline',
} satisfies Record<string, IconName>;

/** A permission, why it helps, and the way to give it. */
export function PermissionRow({ name }: { name: keyof typeof ICONS }) {
  const { t } = useTranslation();
  const granted = usePermissions(
    permissions => permissions[name] === 'granted',
  );
  return (
    <>
      <Row
        icon={ICONS[name]}
        title={t(`settings.${name}.title`)}
        subtitle={t(`settings.${name}.${granted ? 'granted' : 'denied'}`)}
        trailing={granted && <Icon name="check-circle" color="good" />}
      />
      {!granted && (
        <View style={styles.ask}>
          <Button
            kind="secondary"
            label={t(`settings.${name}.ask`)}
            onPress={() => requestPermission(name)}
          />
        </View>
      )}
    </>
  );
}

/** Whoever asks for the permission wants the bubble, so it comes on with it. */
function askForBubble(): void {
  changeSettings({ bubbleOn: true });
  void requestPermission('overlay');
}

export function BubbleRow() {
  const { t } = useTranslation();
  const overlay = usePermissions(permissions => permissions.overlay);
  const wanted = useSettings(settings => settings.bubbleOn);
  return (
    <>
      <Row
        icon="picture-in-picture-top-right-outline"
        title={t('settings.bubble.title')}
        subtitle={t(`settings.bubble.${overlay}`)}
        trailing={
          <Toggle
            label={t('settings.bubble.title')}
            value={wanted && overlay === 'granted'}
            disabled={overlay !== 'granted'}
            onChange={bubbleOn => changeSettings({ bubbleOn })}
          />
        }
      />
      {overlay === 'denied' && (
        <View style={styles.ask}>
          <Button
            kind="secondary"
            label={t('settings.bubble.ask')}
            onPress={askForBubble}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ask: {
    alignItems: 'flex-start',
    paddingLeft: sizes.primaryTouch,
    paddingRight: space.md,
    paddingBottom: space.md,
  },
});
