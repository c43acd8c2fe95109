import { useState, type ChangeEvent } from 'react';
import { useTrip } from '../../../src/store/trip';
import { parseTrack } from '../../../tools/replay/track';
import { DRIVES, type DriveName } from '../../sample/drives';
import {
  park,
  playDrive,
  playTrack,
  useSimulator,
} from '../../simulator/drive';
import { followRoute, leaveRoute } from '../../simulator/route';
import { config } from '../config';
import { Group, keysOf, Select, Switch } from './fields';

const RATES = [1, 4, 16, 60];
const set = useSimulator.setState;

const unpaused = (start: () => unknown) => () => {
  set({ paused: false });
  start();
};

function PreparedDrives() {
  const [name, setName] = useState<DriveName>('camera');
  return (
    <>
      <div className="row">
        <Select<DriveName>
          label="Prepared drive"
          value={name}
          options={keysOf(DRIVES)}
          titleOf={option => DRIVES[option].title}
          onChange={setName}
        />
        <button
          className="primary"
          onClick={unpaused(() => playDrive(DRIVES[name]))}
        >
          Start
        </button>
      </div>
      <p>{DRIVES[name].hint}</p>
    </>
  );
}

function OtherDrives() {
  const navigating = useTrip(trip => trip.journey !== null);
  const [problem, setProblem] = useState('');

  async function load({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    if (!file) return;
    // Lets the same file be picked again.
    target.value = '';
    try {
      const track = parseTrack(await file.text(), file.name);
      setProblem('');
      await playTrack(file.name, track);
      set({ paused: false });
    } catch (error) {
      setProblem((error as Error).message);
    }
  }

  return (
    <>
      <div className="row">
        <label className="button">
          Load a track
          <input type="file" accept=".csv,.gpx" onChange={load} />
        </label>
        <button disabled={!navigating} onClick={unpaused(followRoute)}>
          Follow the route
        </button>
        <button disabled={!navigating} onClick={unpaused(leaveRoute)}>
          Miss a turn
        </button>
      </div>
      {problem && <p role="alert">{problem}</p>}
    </>
  );
}

function Playback() {
  const { title, moment, speedKmh, rate, paused, gps } = useSimulator();
  return (
    <>
      <label className="field">
        <span>{title ?? 'Parked'}</span>
        <progress value={moment.progress} />
      </label>
      <label className="field">
        <span>Speed: {speedKmh} km/h</span>
        <input
          type="range"
          max={140}
          value={speedKmh}
          onChange={event => set({ speedKmh: event.target.valueAsNumber })}
        />
      </label>
      <div className="row">
        <button aria-pressed={paused} onClick={() => set({ paused: !paused })}>
          Pause
        </button>
        <button
          disabled={!title}
          onClick={() => park(moment, moment.courseDeg)}
        >
          Park
        </button>
        {RATES.map(each => (
          <button
            key={each}
            aria-pressed={each === rate}
            onClick={() => set({ rate: each })}
          >
            ×{each}
          </button>
        ))}
        <Switch label="GPS" value={gps} onChange={on => set({ gps: on })} />
      </div>
    </>
  );
}

export const DriveControls = () => (
  <Group title="Drive">
    {config.extract === null && <PreparedDrives />}
    <OtherDrives />
    <Playback />
  </Group>
);
