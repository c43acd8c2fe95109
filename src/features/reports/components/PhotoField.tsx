import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import { useAction } from '../../../shared/hooks/useAction';
import { services } from '../../../shared/services';
import { Photo } from './Photo';

const SOURCES = [
  ['camera', 'camera-outline'],
  ['library', 'image-outline'],
] as const;

interface Props {
  photo: string | null;
  onChange(photo: string | null): void;
}

export function PhotoField({ photo, onChange }: Props) {
  const { t } = useTranslation();
  const { busy, error, run } = useAction();
  return (
    <View style={styles.field}>
      <Text variant="strong">{t('reports.photo.label')}</Text>
      {photo ? (
        <>
          <Photo base64={photo} />
          <Button
            kind="plain"
            label={t('reports.photo.remove')}
            onPress={() => onChange(null)}
          />
        </>
      ) : (
        <View style={styles.sources}>
          {SOURCES.map(([source, icon]) => (
            <Button
              key={source}
              kind="secondary"
              icon={icon}
              label={t(`reports.photo.${source}`)}
              disabled={busy}
              style={styles.source}
              onPress={() =>
                run(() => services().photos.pick(source).then(onChange))
              }
            />
          ))}
        </View>
      )}
      {error && <Banner tone="caution" text={t('reports.photo.failed')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  sources: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  source: { flexGrow: 1 },
});
