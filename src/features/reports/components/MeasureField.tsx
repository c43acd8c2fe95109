import { useTranslation } from 'react-i18next';
import { MEASURES, type Measure } from '../../../core/reports/types';
import { formatDecimal } from '../../../i18n/format';
import { Field } from '../../../shared/components/Field';

interface Props {
  measure: Measure;
  label?: string;
  text: string;
  wrong: boolean;
  onChange(text: string): void;
}

export function MeasureField({ measure, label, text, wrong, onChange }: Props) {
  const { t } = useTranslation();
  const { min, max, whole } = MEASURES[measure];
  const range = { min: formatDecimal(min), max: formatDecimal(max) };
  return (
    <Field
      label={label ?? t(`reports.measure.${measure}.label`)}
      unit={t(`reports.measure.${measure}.unit`)}
      inputMode={whole ? 'numeric' : 'decimal'}
      maxLength={5}
      value={text}
      onChangeText={onChange}
      error={wrong ? t('reports.form.range', range) : null}
    />
  );
}
