import { createRoot } from 'react-dom/client';
import { emulatePhoneBehavior } from './shell/phone-behavior';
import { createPreview } from './shell/preview';
import { PreviewPage } from './shell/PreviewPage';
import './shell/preview.css';
import './shell/switch.css';

emulatePhoneBehavior();
const preview = await createPreview();
createRoot(document.getElementById('root') as HTMLElement).render(<PreviewPage preview={preview} />);
