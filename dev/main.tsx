import { createRoot } from 'react-dom/client';
import { emulateSubmitBehavior } from './shell/submit-behavior';
import { createPreview } from './shell/preview';
import { PreviewPage } from './shell/PreviewPage';
import './shell/preview.css';

emulateSubmitBehavior();
const preview = await createPreview();
createRoot(document.getElementById('root') as HTMLElement).render(<PreviewPage preview={preview} />);
