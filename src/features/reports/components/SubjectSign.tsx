import type { ChangeSubtype } from '../../../core/reports/types';
import { HazardSign } from '../../../shared/components/HazardSign';
import { Icon, type IconName } from '../../../shared/components/Icon';
import { ANY_VEHICLE, exampleOf, type Subject } from '../wording';

const CHANGE_ICONS: Record<ChangeSubtype, IconName> = {
  removed: 'close-circle',
  incorrect: 'pencil-circle',
  other: 'dots-horizontal-circle',
};

export function SubjectSign({
  subject,
  size,
}: {
  subject: Subject;
  size: number;
}) {
  return subject.kind === 'change' ? (
    <Icon name={CHANGE_ICONS[subject.subtype]} size={size} color="caution" />
  ) : (
    <HazardSign hazard={exampleOf(subject)} vehicle={ANY_VEHICLE} size={size} />
  );
}
