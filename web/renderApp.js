// Mounts the app in the page.
import { createRoot } from 'react-dom/client';
import App from '../App';
import './app.css';
import { pressChoiceOnSpace } from './spaceKey';

export const renderApp = device => {
  // A browser would ask for each font only after the first layout, and hide its text until then.
  Promise.allSettled([...document.fonts].map(font => font.load()));
  document.addEventListener('keydown', pressChoiceOnSpace);
  createRoot(document.getElementById('root')).render(<App device={device} />);
};
