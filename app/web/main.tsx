import {createRoot} from 'react-dom/client';
import App from '../src/App';
import {startServices} from '../src/tasks/services';

createRoot(document.getElementById('root')!).render(
  <App services={startServices({serverUrl: location.origin})} />,
);
