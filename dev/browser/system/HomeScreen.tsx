import { useState, type PointerEvent } from 'react';
import type { BubbleContent } from '../../../src/shared/services/device';
import { useDisplay } from '../device/state';
import { Notification } from './Notification';

const openApp = () => useDisplay.setState({ foreground: true });

function Bubble({ speed, limit, speeding, alert }: BubbleContent) {
  const [{ dragged, ...place }, setPlace] = useState({
    left: 16,
    top: 160,
    dragged: false,
  });

  function grab(event: PointerEvent) {
    event.currentTarget.setPointerCapture(event.pointerId);
    setPlace({ ...place, dragged: false });
  }

  function drag({ buttons, movementX, movementY }: PointerEvent) {
    if (buttons === 0 || (movementX === 0 && movementY === 0)) return;
    setPlace(({ left, top }) => ({
      left: left + movementX,
      top: top + movementY,
      dragged: true,
    }));
  }

  return (
    <button
      className="bubble"
      data-testid="bubble"
      data-speeding={speeding}
      style={place}
      onPointerDown={grab}
      onPointerMove={drag}
      onClick={dragged ? undefined : openApp}
    >
      <span className="speed">{speed}</span>{' '}
      <span className="limit">{limit}</span> {alert && <span>{alert}</span>}
    </button>
  );
}

/** What shows while the app is in the background. */
export function HomeScreen() {
  const { service, bubble } = useDisplay();
  return (
    <div className="home-screen">
      <p lang="en">Another app is in front.</p>
      <button lang="en" onClick={openApp}>
        Open Vững Lái
      </button>
      {service && (
        <Notification notice={service.notice}>
          <button lang="en" onClick={service.onStopPressed}>
            Stop
          </button>
        </Notification>
      )}
      {bubble && <Bubble {...bubble} />}
    </div>
  );
}
