import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ResponseOf } from '../../../core/api/contract';
import type { Hazard } from '../../../core/hazards/hazard';
import { Choices } from '../../../shared/components/Choices';
import { Row } from '../../../shared/components/Row';
import { Section } from '../../../shared/components/Section';
import { Toggle } from '../../../shared/components/Toggle';
import type { EditForm } from '../editForm';
import { markerOfCase, markerOfHazard } from '../markers';
import { CaseRow } from './CaseRow';
import { DetailsFields } from './DetailsFields';
import { Evidence } from './Evidence';
import { MiniMap } from './MiniMap';
import { TargetField } from './TargetField';

const PHOTOS_AT_ONCE = 2;
const ON_EXISTING = ['correct', 'remove'] as const;

interface Props {
  item: ResponseOf<'moderationCase'>;
  form: EditForm;
  wrong: readonly string[];
  onChange(change: Partial<EditForm>): void;
  onPickTarget(target: Hazard | null): void;
}

/** What the drivers sent, then what publishing it will do to the map. */
export function CaseFile({ item, form, wrong, onChange, onPickTarget }: Props) {
  const { t } = useTranslation();
  const { sighting, reports, nearby } = item;
  const markers = useMemo(
    () => [...item.nearby.map(markerOfHazard), markerOfCase(item)],
    [item],
  );
  const firstPhotos = reports
    .filter(report => report.hasPhoto)
    .slice(0, PHOTOS_AT_ONCE);

  return (
    <>
      <MiniMap markers={markers} />
      <Section>
        <CaseRow item={item} />
        {reports.map(report => (
          <Evidence
            key={report.id}
            report={report}
            photoAtOnce={firstPhotos.includes(report)}
          />
        ))}
      </Section>
      <TargetField
        sighting={sighting}
        nearby={nearby}
        form={form}
        onPick={onPickTarget}
      />
      {form.hazardId && (
        <Choices
          label={t('reports.review.action')}
          options={ON_EXISTING.map(value => ({
            value,
            label: t(`reports.review.publish.${value}`),
          }))}
          value={form.action}
          onChange={action => onChange({ action })}
        />
      )}
      {(form.action === 'add' || form.action === 'correct') && (
        <DetailsFields
          key={form.hazardId}
          form={form}
          wrong={wrong}
          onChange={onChange}
        />
      )}
      {form.action === 'correct' && (
        <Section>
          <Row
            title={t('reports.review.move')}
            trailing={
              <Toggle
                label={t('reports.review.move')}
                value={form.move}
                onChange={move => onChange({ move })}
              />
            }
          />
        </Section>
      )}
    </>
  );
}
