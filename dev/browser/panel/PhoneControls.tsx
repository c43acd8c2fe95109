import { useState } from 'react';
import { sendPush, TEST_PUSHES } from '../../simulator/push';
import { changePermissions, PERMISSIONS } from '../device/permissions';
import { awayFromApp, useDevice, useDisplay } from '../device/state';
import { reinstall } from '../device/storage';
import { SAMPLE_SHORT_LINK, shareIntoApp } from '../services';
import { Group, keysOf, Select, Switch } from './fields';
import { FrameControls } from './FrameControls';

export function PhoneControls() {
  const device = useDevice();
  const display = useDisplay();
  return (
    <Group title="Phone">
      <FrameControls />
      <div className="pairs">
        <Switch
          label="Online"
          value={device.online}
          onChange={online => useDevice.setState({ online })}
        />
        <Switch
          label="App in front"
          value={display.foreground}
          onChange={foreground => useDisplay.setState({ foreground })}
        />
        <Switch
          label="Sound"
          value={device.aloud}
          onChange={aloud => useDevice.setState({ aloud })}
        />
        <Switch
          label="Vietnamese voice"
          value={device.voice}
          onChange={voice => awayFromApp(() => useDevice.setState({ voice }))}
        />
        <Switch
          label="Map tiles"
          value={device.tiles}
          onChange={tiles => useDevice.setState({ tiles })}
        />
        <Switch
          label="Crash the map"
          value={display.mapBroken}
          onChange={mapBroken => useDisplay.setState({ mapBroken })}
        />
        <p>{display.awake ? 'Screen kept awake' : 'Screen may sleep'}</p>
      </div>
      <div className="row">
        <button onClick={() => location.reload()}>Kill and reopen</button>
        <button onClick={reinstall}>Reinstall</button>
      </div>
    </Group>
  );
}

export function PermissionControls() {
  const permissions = useDevice(device => device.permissions);
  return (
    <Group title="Permissions">
      <div className="pairs">
        {keysOf(PERMISSIONS).map(name => (
          <Select
            key={name}
            label={PERMISSIONS[name].label}
            value={permissions[name]}
            options={PERMISSIONS[name].states}
            onChange={state => changePermissions({ [name]: state })}
          />
        ))}
      </div>
    </Group>
  );
}

export function IncomingControls() {
  const [text, setText] = useState(SAMPLE_SHORT_LINK);
  return (
    <Group title="From outside the app">
      <div className="row">
        <label className="field">
          <span>A place, as a link or a message</span>
          <input value={text} onChange={event => setText(event.target.value)} />
        </label>
        <button onClick={() => shareIntoApp(text)}>Share</button>
      </div>
      <div className="row">
        {Object.entries(TEST_PUSHES).map(([label, message]) => (
          <button key={label} onClick={() => sendPush(message)}>
            Push: {label.toLowerCase()}
          </button>
        ))}
      </div>
    </Group>
  );
}
