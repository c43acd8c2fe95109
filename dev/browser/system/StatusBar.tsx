import { formatClock } from '../../../src/i18n/format';
import { Icon } from '../../../src/shared/components/Icon';
import { clock } from '../../simulator/clock';
import { useSimulator } from '../../simulator/drive';
import { useDevice } from '../device/state';

export function StatusBar({ height }: { height: number }) {
  const time = useSimulator(() => formatClock(clock.now()));
  const online = useDevice(device => device.online);
  return (
    <div className="status-bar" style={{ height }} aria-hidden>
      <strong>{time}</strong>
      <span>
        <Icon name={online ? 'wifi' : 'airplane'} size={14} />
        <Icon name="battery-80" size={14} />
      </span>
    </div>
  );
}
