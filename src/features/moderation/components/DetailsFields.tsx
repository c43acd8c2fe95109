import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_FEE_VND } from '../../../core/api/reports';
import { HAZARD_TYPES, measureOf } from '../../../core/reports/types';
import { TOLL_GROUPS, VEHICLE_CLASSES } from '../../../core/vehicles/vehicles';
import { formatDecimal } from '../../../i18n/format';
import { Button } from '../../../shared/components/Button';
import { Field } from '../../../shared/components/Field';
import { DirectionField } from '../../reports/components/DirectionField';
import { MeasureField } from '../../reports/components/MeasureField';
import { TypeField } from '../../reports/components/TypeField';
import type { EditForm } from '../editForm';
import { VehiclesField } from './VehiclesField';

interface Props {
  form: EditForm;
  wrong: readonly string[];
  onChange(change: Partial<EditForm>): void;
}

const replaced = (texts: readonly string[], at: number, text: string) =>
  texts.map((old, i) => (i === at ? text : old));

function ClassLimits({ form: { limits }, wrong, onChange }: Props) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(limits.some(Boolean));
  if (!shown) {
    return (
      <Button
        kind="plain"
        label={t('reports.review.byClass')}
        onPress={() => setShown(true)}
      />
    );
  }
  return VEHICLE_CLASSES.map((name, i) => (
    <MeasureField
      key={name}
      measure="valueKmh"
      label={t(`vehicles.classes.${name}`)}
      text={limits[i]!}
      wrong={wrong.includes(`limitsByClass.${name}`)}
      onChange={text => onChange({ limits: replaced(limits, i, text) })}
    />
  ));
}

function TollFees({ form: { fees }, wrong, onChange }: Props) {
  const { t } = useTranslation();
  const range = t('reports.form.range', {
    min: 0,
    max: formatDecimal(MAX_FEE_VND),
  });
  return TOLL_GROUPS.map((group, i) => (
    <Field
      key={group}
      label={t('reports.review.fee', { group })}
      unit={t('reports.review.feeUnit')}
      inputMode="numeric"
      maxLength={10}
      value={fees[i]}
      error={wrong.includes(`feeByGroup.${i}`) ? range : null}
      onChangeText={text => onChange({ fees: replaced(fees, i, text) })}
    />
  ));
}

/** Everything that the hazard's alert needs. */
export function DetailsFields(props: Props) {
  const { t } = useTranslation();
  const { form, wrong, onChange } = props;
  const measure = form.type && measureOf(form.type);
  return (
    <>
      <TypeField
        types={HAZARD_TYPES}
        value={form.type}
        onChange={type => onChange({ type })}
      />
      {measure && (
        <MeasureField
          measure={measure}
          text={form.value}
          wrong={wrong.includes('value')}
          onChange={value => onChange({ value })}
        />
      )}
      {measure === 'valueKmh' && <ClassLimits {...props} />}
      {form.type?.kind === 'toll' && <TollFees {...props} />}
      {form.type && (
        <>
          <DirectionField
            value={form.bearingDeg}
            onChange={bearingDeg => onChange({ bearingDeg })}
          />
          <VehiclesField
            value={form.appliesTo}
            onChange={appliesTo => onChange({ appliesTo })}
          />
          <Field
            label={t('reports.review.hours')}
            hint={t('reports.review.hoursHint')}
            error={
              wrong.includes('hours') ? t('reports.review.hoursWrong') : null
            }
            autoCorrect={false}
            value={form.hours}
            onChangeText={hours => onChange({ hours })}
          />
        </>
      )}
    </>
  );
}
