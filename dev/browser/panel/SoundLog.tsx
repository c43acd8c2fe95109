import { useBrowserVoices, useSoundLog } from '../device/sound';
import { Group } from './fields';

const TIME = new Intl.DateTimeFormat('en-GB', {
  timeStyle: 'medium',
  timeZone: 'Asia/Ho_Chi_Minh',
});

export function SoundLog() {
  const { heard } = useSoundLog();
  const { voices } = useBrowserVoices();
  const rows = heard.map(({ timeMs, kind, text, volume }, i) => (
    <li key={i}>
      <time>{TIME.format(timeMs)}</time>
      {kind === 'tone' ? (
        <span>Tone: {text}</span>
      ) : (
        <strong lang="vi">{text}</strong>
      )}
      <span>{Math.round(volume * 100)}%</span>
    </li>
  ));
  return (
    <Group title="What the driver hears">
      <ol className="log" tabIndex={0} aria-label="Sounds, newest first">
        {rows.reverse()}
      </ol>
      {voices.length === 0 && (
        <p>
          This browser has no Vietnamese voice: tones play, and sentences are
          only listed.
        </p>
      )}
    </Group>
  );
}
