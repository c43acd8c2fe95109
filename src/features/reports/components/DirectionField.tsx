import { useTranslation } from 'react-i18next';
import { Choices } from '../../../shared/components/Choices';
import { compassText } from '../../map/hazardFacts';

const EVERY = -1;

interface Props {
  /** The driver's own heading. Without one, the choice is among compass points. */
  headingDeg?: number | null;
  value: number | null;
  onChange(bearingDeg: number | null): void;
}

/** Eight bearings from the north round, turned a little so that `exact` is one of them. */
function compassThrough(exact: number): number[] {
  const skew = exact - Math.round(exact / 45) * 45;
  return Array.from({ length: 8 }, (_, i) => (i * 45 + skew + 360) % 360);
}

export function DirectionField({ headingDeg = null, value, onChange }: Props) {
  const { t } = useTranslation();
  const options =
    headingDeg === null
      ? compassThrough(value ?? 0).map(deg => ({
          value: deg,
          label: compassText(deg),
        }))
      : [
          { value: headingDeg, label: t('reports.direction.mine') },
          {
            value: (headingDeg + 180) % 360,
            label: t('reports.direction.opposite'),
          },
        ];
  return (
    <Choices
      label={t('reports.direction.label')}
      options={[
        ...options,
        { value: EVERY, label: t('reports.direction.every') },
      ]}
      value={value ?? EVERY}
      onChange={deg => onChange(deg === EVERY ? null : deg)}
    />
  );
}
