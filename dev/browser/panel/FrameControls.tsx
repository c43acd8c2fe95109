import { useEffect } from 'react';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';
import { useDevice } from '../device/state';
import { Select } from './fields';

const SIZES = ['320 × 568', '390 × 844', '430 × 932'];

/** As in page.css: a window smaller than this is a phone itself, and gets no frame. */
const ROOM_FOR_FRAME = '(width > 760px) and (height > 480px)';

const useFrame = create(
  persist(() => ({ size: '390 × 844', landscape: false }), {
    name: 'preview.frame',
    version: 1,
  }),
);

export function FrameControls() {
  const { size, landscape } = useFrame();
  const framed = useDevice(device => device.framed);

  useEffect(() => {
    const room = parent.matchMedia(ROOM_FOR_FRAME);
    const follow = () => useDevice.setState({ framed: room.matches });
    follow();
    room.addEventListener('change', follow);
    return () => room.removeEventListener('change', follow);
  }, []);

  useEffect(() => {
    const sides = size.split(' × ');
    const [width, height] = landscape ? sides.reverse() : sides;
    const { style } = parent.document.body;
    style.setProperty('--phone-width', `${width}px`);
    style.setProperty('--phone-height', `${height}px`);
  }, [size, landscape]);

  if (!framed) return null;
  return (
    <div className="row">
      <Select
        label="Screen"
        value={size}
        options={SIZES}
        onChange={next => useFrame.setState({ size: next })}
      />
      <button onClick={() => useFrame.setState({ landscape: !landscape })}>
        Rotate
      </button>
    </div>
  );
}
