import { useTranslation } from 'react-i18next';
import { Button } from '../../../shared/components/Button';
import { Page } from '../../../shared/components/Page';
import { Text } from '../../../shared/components/Text';
import type { Draft } from '../../../store/reports/outbox';
import type { Spot } from '../hooks/useReportSpot';
import { SubjectTiles } from './SubjectTiles';

const COMMON = [
  { kind: 'camera', subtype: 'violation', value: null },
  { kind: 'camera', subtype: 'red_light', value: null },
  { kind: 'camera', subtype: 'monitoring', value: null },
  { kind: 'speed_limit', subtype: '', value: 50 },
  { kind: 'speed_limit', subtype: '', value: 60 },
  { kind: 'speed_limit', subtype: '', value: 80 },
  { kind: 'zone_entry', subtype: '', value: null },
  { kind: 'zone_exit', subtype: '', value: null },
  { kind: 'change', subtype: 'removed', value: null },
] as const;

interface Props {
  spot: Spot;
  onSend(draft: Draft): void;
  onMore(): void;
}

export function QuickReport({ spot, onSend, onMore }: Props) {
  const { t } = useTranslation();
  return (
    <Page
      title={t('reports.title')}
      footer={
        <Button
          kind="secondary"
          label={t('reports.quick.more')}
          onPress={onMore}
        />
      }
    >
      <Text color="secondary">{t('reports.quick.hint')}</Text>
      <SubjectTiles
        subjects={COMMON}
        onPick={subject =>
          onSend({ sighting: { ...spot, ...subject }, note: '', photo: null })
        }
      />
    </Page>
  );
}
