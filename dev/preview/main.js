import { createRoot } from 'react-dom/client';
import { createPreviewApp } from './createPreviewApp';
import { PhoneFrame } from './PhoneFrame';

const MAX_PHONE_WIDTH = 600;

// The frame loads this page again in an iframe, so that the app, its modals and
// useWindowDimensions all see a phone-sized window.
const Root =
  window.innerWidth > MAX_PHONE_WIDTH ? PhoneFrame : createPreviewApp();

createRoot(document.getElementById('root')).render(<Root />);
