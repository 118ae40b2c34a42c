import {setWasmUrl} from '@lottiefiles/dotlottie-react';
import {createRoot} from 'react-dom/client';
import {AccessibilityInfo} from 'react-native';
import {App} from '../../src/App';
import {loadSampleData} from '../sampleData/loadSampleData';
import {ControlPanel} from './panel/ControlPanel';
import {DEFAULT_PHONE_NAME, startPhone} from './startPhone';
import {browserViews} from './views/browserViews';

const DEV_SERVER_URL = 'http://127.0.0.1:3000';

async function startPreview(): Promise<void> {
  // The default URL is on a CDN.
  setWasmUrl(
    '/assets/node_modules/@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm',
  );
  // react-native-web has only the variant without options.
  AccessibilityInfo.announceForAccessibilityWithOptions =
    AccessibilityInfo.announceForAccessibility;

  const parameters = new URLSearchParams(window.location.search);
  const phone = await startPhone(
    parameters.get('phone') ?? DEFAULT_PHONE_NAME,
    parameters.get('apiUrl') ?? DEV_SERVER_URL,
  );
  // For the browser's console and for browser tests.
  Object.assign(window, {circlet: {...phone, loadSampleData}});

  createRoot(document.getElementById('root')!).render(
    <App runtime={phone.runtime} nativeViews={browserViews} />,
  );

  // There is no panel when /phone is opened outside the frame of index.html.
  const panelElement = window.parent.document.getElementById('panel');
  if (panelElement) {
    createRoot(panelElement).render(<ControlPanel phone={phone} />);
  }
}

startPreview();
