import { browserLocalPersistence } from 'firebase/auth';
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import type { AppServices } from '@/services/services';
import { connectToEmulators } from '../client';
import { connectControls } from '../controls';
import { DevApp } from '../standIns/DevApp';
import { startStandIns } from '../standIns/services';
import { connectDeviceToPage } from './deviceRemote';
import { connectDisplayToPage } from './displayRemote';
import { lockClippedViews } from './lockClippedViews';
import { BrowserMapView } from './mapView/BrowserMapView';
import { playOfferSound } from './offerSound';
import { Panel } from './panel/Panel';

function mount(id: string, element: ReactElement): void {
  createRoot(document.getElementById(id) as HTMLElement).render(element);
}

connectDeviceToPage();
connectDisplayToPage();
lockClippedViews();
const controls = connectControls();
const services: AppServices = {
  ...startStandIns(controls),
  firebase: connectToEmulators({ persistence: browserLocalPersistence }),
  MapView: BrowserMapView,
  playOfferSound,
};

mount('phone', <DevApp services={services} />);
mount('panel', <Panel controls={controls} />);
