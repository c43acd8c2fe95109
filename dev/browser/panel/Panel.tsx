import { useState } from 'react';
import { config } from '../config';
import { DriveControls } from './DriveControls';
import {
  IncomingControls,
  PermissionControls,
  PhoneControls,
} from './PhoneControls';
import { SoundLog } from './SoundLog';

/** Beside the phone, or in a drawer where the window is itself the size of one. */
export function Panel() {
  const [open, setOpen] = useState(false);
  return (
    <div className="drawer" data-open={open}>
      <button
        className="handle"
        aria-expanded={open}
        onClick={() => setOpen(!open)}
      >
        Simulator{config.extract === null && ' · sample data'}
      </button>
      <div className="panel">
        <header>
          <h1>Vững Lái simulator</h1>
          {config.extract === null ? (
            <p className="sample">
              Sample data: the names are real, but the roads, hazards and fees
              are invented.
            </p>
          ) : (
            <p>Roads from {config.extract}, © OpenStreetMap contributors.</p>
          )}
        </header>
        <DriveControls />
        <SoundLog />
        <PhoneControls />
        <PermissionControls />
        <IncomingControls />
      </div>
    </div>
  );
}
