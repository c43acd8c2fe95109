import { useEffect, type ReactNode } from 'react';
import type { Notice } from '../../../src/shared/services/device';
import { clock } from '../../simulator/clock';
import { useDevice, useDisplay } from '../device/state';

const SHOWN_MS = 6000;

export function Notification({
  notice,
  children,
}: {
  notice: Notice;
  children?: ReactNode;
}) {
  const allowed = useDevice(
    device => device.permissions.notifications === 'granted',
  );
  if (!allowed) return null;
  return (
    <div className="notification" role="status" data-testid="notification">
      <strong>{notice.title}</strong>
      <div>{notice.body}</div>
      {children}
    </div>
  );
}

export function PassingNotification() {
  const notice = useDisplay(display => display.notification);
  useEffect(
    () =>
      clock.every(SHOWN_MS, () => useDisplay.setState({ notification: null })),
    [notice],
  );
  return notice && <Notification notice={notice} />;
}
