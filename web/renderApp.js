// Mounts the app in the page.
import { createRoot } from 'react-dom/client';
import App from '../App';
import './app.css';

export const renderApp = device =>
  createRoot(document.getElementById('root')).render(<App device={device} />);
