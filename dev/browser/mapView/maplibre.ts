import type * as MapLibre from 'maplibre-gl';

/** index.html loads the library as an ES module before it runs the bundle. */
declare const maplibregl: typeof MapLibre;

export const maplibre = maplibregl;
