import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type EdgeInsets,
} from 'react-native-safe-area-context';
import { AppContent } from '../../../App';
import { useDevice, useDisplay } from '../device/state';
import { HomeScreen } from './HomeScreen';
import { PassingNotification } from './Notification';
import { StatusBar } from './StatusBar';
import { SystemPrompt } from './SystemPrompt';

const NO_INSETS: EdgeInsets = { top: 0, right: 0, bottom: 0, left: 0 };
/** Phones shorter than this have a home button and no notch. */
const NOTCHED_FROM_PT = 700;

function insetsOf(width: number, height: number): EdgeInsets {
  const upright = height > width;
  if (Math.max(width, height) < NOTCHED_FROM_PT) {
    return { ...NO_INSETS, top: upright ? 20 : 0 };
  }
  return upright
    ? { ...NO_INSETS, top: 47, bottom: 34 }
    : { top: 0, right: 47, bottom: 21, left: 47 };
}

/** The app, and what a phone's system draws around and over it. */
export function Phone() {
  const { width, height } = useWindowDimensions();
  const framed = useDevice(device => device.framed);
  const foreground = useDisplay(display => display.foreground);
  const { frame, insets } = useMemo(
    () => ({
      frame: { x: 0, y: 0, width, height },
      insets: framed ? insetsOf(width, height) : NO_INSETS,
    }),
    [framed, width, height],
  );

  return (
    <>
      <div className="app" inert={!foreground}>
        <SafeAreaFrameContext value={frame}>
          <SafeAreaInsetsContext value={insets}>
            <AppContent />
          </SafeAreaInsetsContext>
        </SafeAreaFrameContext>
      </div>
      {!foreground && <HomeScreen />}
      {insets.top > 0 && <StatusBar height={insets.top} />}
      {insets.bottom > 0 && (
        <>
          <div className="notch" />
          <div className="home-bar" />
        </>
      )}
      <PassingNotification />
      <SystemPrompt />
    </>
  );
}
