import { defineTexts } from './defineTexts';

const attribution = '© OpenStreetMap, Kartverket, GeoNames';

export const map = defineTexts(
  {
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
    locate: 'Show my position',
    recentre: 'Recentre the map',
    movePin: {
      north: 'Move the pin north',
      south: 'Move the pin south',
      east: 'Move the pin east',
      west: 'Move the pin west',
    },
    attribution,
  },
  {
    zoomIn: 'Zoom inn',
    zoomOut: 'Zoom ut',
    locate: 'Vis posisjonen min',
    recentre: 'Sentrer kartet',
    movePin: {
      north: 'Flytt nålen mot nord',
      south: 'Flytt nålen mot sør',
      east: 'Flytt nålen mot øst',
      west: 'Flytt nålen mot vest',
    },
    attribution,
  },
);
