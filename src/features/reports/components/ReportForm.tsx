import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH, sightingSchema } from '../../../core/api/reports';
import {
  measureOf,
  REPORT_TYPES,
  type ReportType,
} from '../../../core/reports/types';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { DiscardGuard } from '../../../shared/components/DiscardGuard';
import { Field } from '../../../shared/components/Field';
import { Page } from '../../../shared/components/Page';
import { useAction } from '../../../shared/hooks/useAction';
import type { Draft } from '../../../store/reports/outbox';
import type { Spot } from '../hooks/useReportSpot';
import { optionalNumber } from '../optionalNumber';
import { DirectionField } from './DirectionField';
import { MeasureField } from './MeasureField';
import { PhotoField } from './PhotoField';
import { TypeField } from './TypeField';

interface Props {
  spot: Spot;
  onSend(draft: Draft): Promise<void>;
}

export function ReportForm({ spot, onSend }: Props) {
  const { t } = useTranslation();
  const [type, setType] = useState<ReportType | null>(null);
  const [figure, setFigure] = useState('');
  const [bearingDeg, setBearingDeg] = useState(spot.bearingDeg);
  const [note, setNote] = useState('');
  const [photo, setPhoto] = useState<string | null>(null);
  const [tried, setTried] = useState(false);
  const { busy, error, run } = useAction();

  const measure = type && measureOf(type);
  const value = measure && optionalNumber(figure);
  const sighting = sightingSchema.safeParse({
    ...spot,
    ...type,
    bearingDeg,
    value,
  }).data;
  const wrong = tried && !sighting;

  function send() {
    setTried(true);
    if (sighting)
      void run(() => onSend({ sighting, note: note.trim(), photo }));
  }

  return (
    <Page
      title={t('reports.form.title')}
      footer={
        type && (
          <>
            {wrong && <Banner tone="caution" text={t('reports.form.check')} />}
            {error && <Banner tone="danger" text={t('reports.photo.noRoom')} />}
            <Button
              icon="send"
              label={t('reports.form.send')}
              busy={busy}
              onPress={send}
            />
          </>
        )
      }
    >
      <TypeField types={REPORT_TYPES} value={type} onChange={setType} />
      {type && (
        <>
          {measure && (
            <MeasureField
              measure={measure}
              text={figure}
              wrong={wrong}
              onChange={setFigure}
            />
          )}
          <DirectionField
            headingDeg={spot.bearingDeg}
            value={bearingDeg}
            onChange={setBearingDeg}
          />
          <Field
            multiline
            label={t('reports.form.note')}
            hint={t('reports.form.noteHint', {
              used: note.length,
              max: MAX_NOTE_LENGTH,
            })}
            maxLength={MAX_NOTE_LENGTH}
            value={note}
            onChangeText={setNote}
          />
          <PhotoField photo={photo} onChange={setPhoto} />
        </>
      )}
      <DiscardGuard when={note !== '' || figure !== '' || photo !== null} />
    </Page>
  );
}
