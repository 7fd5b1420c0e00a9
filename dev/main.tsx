// The preview's entry point: the app in a phone frame, with stand-ins handed in.

import { createRoot, type Root } from 'react-dom/client';
import { App } from '../App';
import { ControlPanel } from './preview/ControlPanel';
import { createPreview } from './preview/createPreview';
import { PhoneFrame } from './preview/PhoneFrame';
import { readSettings, writeSetting } from './preview/previewSettings';
import { scaleText } from './preview/scaleText';
import { startDemoImageWorker } from './preview/startDemoImageWorker';

async function startPreview(root: Root): Promise<void> {
  await startDemoImageWorker();
  const settings = readSettings();
  const preview = await createPreview(settings);
  // A profile is loaded once, so that a reload keeps later changes.
  writeSetting('profile', '');
  if (settings.textScale !== '1') {
    scaleText(Number(settings.textScale));
  }
  // The screens benchmark times a launch from here.
  performance.mark('app-start');
  root.render(
    <>
      <PhoneFrame clock={preview.standIns.clock}>
        <App dependencies={preview.dependencies} />
      </PhoneFrame>
      <ControlPanel preview={preview} />
    </>
  );
}

const root = createRoot(document.getElementById('root') as HTMLElement);
startPreview(root).catch((error: Error) =>
  root.render(<pre role="alert">{error.message}</pre>)
);
