import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import {createRoot} from 'react-dom/client';
import type {Scene} from '../bridge';
import {onSceneChange, tell} from './host';
import MapPage from './MapPage';
import './page.css';

const container = document.body.appendChild(document.createElement('div'));
container.id = 'map';

// The app draws the attribution, where no button can cover it.
const map = L.map(container, {
  attributionControl: false,
  zoomControl: false,
  minZoom: 1,
  maxZoom: 19,
  zoomSnap: 0.5,
  worldCopyJump: true,
  trackResize: false,
}).setView([30, 0], 1);

map.on('moveend', () => tell({type: 'moved', centre: map.getCenter().wrap()}));

// Everything that React draws goes through portals into Leaflet's own elements.
const root = createRoot(document.createElement('div'));
let scene: Scene = {
  tileUrl: null,
  markers: [],
  circles: [],
  route: null,
  focus: null,
  editing: null,
  zoomLabels: null,
};

onSceneChange(change => {
  scene = {...scene, ...change};
  root.render(<MapPage map={map} scene={scene} />);
});
tell({type: 'ready'});
