// The panel beside the phone. Every control also writes to the URL.

import xor from 'lodash-es/xor';
import { type ReactElement, useState } from 'react';
import { SCENARIOS } from '../fixtures/fixture';
import { applySettings, type Preview } from './createPreview';
import {
  POSITIONS,
  type PreviewSettings,
  readSettings,
  SETTING_OPTIONS,
  writeSetting,
} from './previewSettings';
import { ReminderPanel } from './ReminderPanel';

const OPTIONS = { ...SETTING_OPTIONS, position: Object.keys(POSITIONS) };

const OPTION_LABELS: Record<string, { label: string }> = {
  ...SCENARIOS,
  live: { label: 'Live feeds' },
};

const SELECTS: { name: keyof typeof OPTIONS; label: string }[] = [
  { name: 'scenario', label: 'Scenario' },
  { name: 'position', label: 'Position' },
  { name: 'network', label: 'Network' },
  { name: 'location', label: 'Location' },
  { name: 'notifications', label: 'Notifications' },
  { name: 'keys', label: 'API keys' },
  { name: 'textScale', label: 'Text size' },
];

const RELOADING_SETTINGS = ['scenario', 'keys', 'textScale', 'profile'];

interface Props {
  preview: Preview;
}

export function ControlPanel({ preview }: Props): ReactElement {
  const { description, standIns } = preview;
  const { failingFeedIds, fixtures } = standIns.feedTransport;
  const [settings, setSettings] = useState(readSettings);

  function changeSetting(name: keyof PreviewSettings, value: string): void {
    writeSetting(name, value);
    if (RELOADING_SETTINGS.includes(name)) {
      location.reload();
      return;
    }
    const changedSettings = readSettings();
    setSettings(changedSettings);
    applySettings(standIns, changedSettings);
    if (name === 'notifications') {
      standIns.reminderScheduler.permissionStatus =
        changedSettings.notifications;
    }
    // On a phone these change while the app is in the background.
    standIns.foregroundMonitor.emit();
  }

  return (
    <aside className="panel">
      <h1>Pegwise preview</h1>
      <p>{description}</p>
      <button onClick={() => changeSetting('profile', 'resident')}>
        Load a demo resident
      </button>
      <button onClick={() => changeSetting('profile', 'new')}>
        First launch
      </button>
      {SELECTS.map(({ label, name }) => (
        <label key={name}>
          {label}
          <select
            value={settings[name]}
            onChange={event => changeSetting(name, event.target.value)}
          >
            {OPTIONS[name].map(option => (
              <option key={option} value={option}>
                {OPTION_LABELS[option]?.label ?? option}
              </option>
            ))}
          </select>
        </label>
      ))}
      <details>
        <summary>Failing feeds (on the next refresh)</summary>
        <button onClick={() => changeSetting('fail', 'all')}>Fail all</button>
        <button onClick={() => changeSetting('fail', '')}>Fail none</button>
        {Object.keys(fixtures).map(feedId => (
          <label key={feedId}>
            {feedId}
            <input
              type="checkbox"
              checked={failingFeedIds.includes(feedId)}
              onChange={() =>
                changeSetting(
                  'fail',
                  xor(failingFeedIds, [feedId]).filter(Boolean).join()
                )
              }
            />
          </label>
        ))}
      </details>
      <ReminderPanel standIns={standIns} />
    </aside>
  );
}
