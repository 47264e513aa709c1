import '../../src/theme/global.css';
import './app.css';

import { createRoot } from 'react-dom/client';

import { App } from '../../src/App';
import { applyAccountSeed } from './applyAccountSeed';
import { applyFontScale } from './applyFontScale';
import { createPreviewServices } from './createPreviewServices';
import { getDeviceState, subscribeToDeviceState, updateDeviceState } from './deviceState';
import { loadFonts } from './loadFonts';
import { Panel } from './panel/Panel';

const services = createPreviewServices();
window.preview = { services, updateDeviceState, applyFontScale };

applyFontScale(getDeviceState().fontScale);
subscribeToDeviceState(() => applyFontScale(getDeviceState().fontScale));

void Promise.all([loadFonts(), applyAccountSeed(services)]).then(() => {
  createRoot(document.getElementById('root')!).render(<App services={services} />);
});

// The panel is in the page around the phone frame. It is absent when app.html is opened directly.
const panelElement = window.parent.document.getElementById('panel');
if (panelElement) {
  createRoot(panelElement).render(<Panel services={services} />);
}
