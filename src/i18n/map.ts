import { defineTexts } from './defineTexts';

const attribution = '© OpenStreetMap, Kartverket, GeoNames';

export const map = defineTexts(
  {
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    locate: 'Show my position',
    recentre: 'Recentre the map',
    attribution,
  },
  {
    zoomIn: 'Zoom inn',
    zoomOut: 'Zoom ut',
    locate: 'Vis posisjonen min',
    recentre: 'Sentrer kartet',
    attribution,
  },
);
