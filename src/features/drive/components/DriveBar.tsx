import { useTranslation } from 'react-i18next';
import { Text } from '../../../shared/components/Text';
import { stopDrive } from '../../../store/drive/session';
import { useDrive } from '../../../store/drive/state';
import { useScreenShape } from '../hooks/useScreenShape';
import { DriveControlBar } from './DriveControlBar';

/** The road under the vehicle, between Settings and the end of the drive. */
export function DriveBar() {
  const { t } = useTranslation();
  const { compact } = useScreenShape();
  const name = useDrive(({ state: { road } }) => road?.name || road?.ref);
  const populated = useDrive(({ state }) => state.populated);
  return (
    <DriveControlBar endLabel={t('map.endDrive')} onEnd={stopDrive}>
      <Text
        variant={compact ? 'strong' : 'heading'}
        centered
        numberOfLines={populated ? 1 : 2}
      >
        {name || t('map.unnamedRoad')}
      </Text>
      {populated && (
        <Text color="secondary" centered numberOfLines={1}>
          {t('map.populated')}
        </Text>
      )}
    </DriveControlBar>
  );
}
