import { createRoot } from 'react-dom/client';
import { keepFocusOnSubmit } from './shell/keep-focus-on-submit';
import { createPreview } from './shell/preview';
import { PreviewPage } from './shell/PreviewPage';
import './shell/preview.css';

keepFocusOnSubmit();
const preview = await createPreview();
createRoot(document.getElementById('root') as HTMLElement).render(<PreviewPage preview={preview} />);
