import { createRoot } from 'react-dom/client';
import { fonts } from '../../src/shared/constants/theme';
import { startApp } from '../../src/store/start';
import { runSimulator, useSimulator } from '../simulator/drive';
import { parkedAt } from '../simulator/motion';
import { config } from './config';
import { controls } from './controls';
import { useDisplay } from './device/state';
import { Panel } from './panel/Panel';
import { browserServices } from './services';
import { Phone } from './system/Phone';

/** The vehicle stays where it is while the app restarts. */
function keepPosition(): void {
  const key = `preview.position.${config.extract}`;
  const saved = sessionStorage.getItem(key);
  useSimulator.setState({
    moment: parkedAt(saved ? JSON.parse(saved) : config.start),
  });
  addEventListener('pagehide', () =>
    sessionStorage.setItem(key, JSON.stringify(useSimulator.getState().moment)),
  );
}

/** The app has a frame to itself, so that its window is a phone's. The panel is in the page around it. */
function mountPanel(): void {
  const host = parent.document.getElementById('simulator');
  if (!host) return;
  const root = parent.document.createElement('div');
  host.replaceChildren(root);
  createRoot(root).render(<Panel />);
}

/** The app recovers from a crashed screen, but a test should fail on one that it did not ask for. */
function onCaughtError(error: unknown): void {
  if (!useDisplay.getState().mapBroken) reportError(error);
}

async function main(): Promise<void> {
  keepPosition();
  // MapLibre draws each letter once, in whatever font has loaded by then.
  const loadingFonts = Object.values(fonts).map(family =>
    document.fonts.load(`1em ${family}`),
  );
  await Promise.all([startApp(browserServices), ...loadingFonts]);
  createRoot(document.getElementById('phone')!, { onCaughtError }).render(
    <Phone />,
  );
  mountPanel();
  window.preview = controls;
  await runSimulator();
}

void main();
