import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import { createBrowserDevice } from './browser-device';
import { applyDeviceFault } from './device-faults';
import { loadFonts } from './load-fonts';

const [browserDevice] = await Promise.all([createBrowserDevice(), loadFonts()]);
const device = applyDeviceFault(browserDevice, location.href);
const rootElement = document.querySelector('#root');
if (rootElement === null) {
  throw new Error('index.html has no #root element');
}
// Vite proxies /api to the server, so the server needs no CORS policy.
createRoot(rootElement).render(<App device={device} serverUrl={`${location.origin}/api`} />);
