import { Section } from '../../../shared/components/Section';
import { usePermissions } from '../../../store/permissions';
import { BubbleRow, PermissionRow } from './PermissionRow';

/** Everything that keeps alerts coming with the screen off or behind another app. */
export function BackgroundSection({ title }: { title?: string }) {
  const hasBatterySaver = usePermissions(
    ({ battery }) => battery !== 'unsupported',
  );
  return (
    <Section title={title}>
      <PermissionRow name="backgroundLocation" />
      <BubbleRow />
      <PermissionRow name="notifications" />
      {hasBatterySaver && <PermissionRow name="battery" />}
    </Section>
  );
}
