import { listPlaces, type Place } from '@vos/domain/places/places';
import L from 'leaflet';

const MAX_LABEL_COUNT = 8;
const LABEL_SIZE = L.point(96, 28);
const EDGE_MARGIN_RATIO = 0.1;

/** The largest towns in view whose labels do not overlap. */
function selectTowns(map: L.Map): Place[] {
  const bounds = map.getBounds().pad(-EDGE_MARGIN_RATIO);
  const isOverlapping = (first: Place, second: Place) => {
    const { x, y } = map.project(first).subtract(map.project(second));
    return Math.abs(x) < LABEL_SIZE.x && Math.abs(y) < LABEL_SIZE.y;
  };

  const towns: Place[] = [];
  for (const place of listPlaces()) {
    if (towns.length === MAX_LABEL_COUNT) break;
    const isInView = bounds.contains([place.lat, place.lng]);
    if (isInView && !towns.some((town) => isOverlapping(town, place))) towns.push(place);
  }
  return towns;
}

function createLabel(town: Place, isDark: boolean): L.Layer {
  const color = isDark ? '#C9CED4' : '#41474E';
  const html = Object.assign(document.createElement('div'), {
    textContent: town.name.en,
    ariaHidden: 'true',
  });
  Object.assign(html.style, {
    color,
    font: '500 12px/22px system-ui',
    textAlign: 'center',
    whiteSpace: 'nowrap',
  });
  // The name is below the dot, since a pin on the town covers the space above it.
  const icon = L.divIcon({
    html,
    className: '',
    iconSize: LABEL_SIZE,
    iconAnchor: [LABEL_SIZE.x / 2, 0],
  });

  return L.layerGroup([
    L.circleMarker(town, { radius: 2.5, stroke: false, color, fillOpacity: 1, interactive: false }),
    L.marker(town, { icon, pane: 'shadowPane', interactive: false, keyboard: false }),
  ]);
}

export function addTownLabels(map: L.Map, isDark: boolean): void {
  const labels = L.layerGroup([], { attribution: 'GeoNames (CC BY 4.0)' }).addTo(map);

  function drawLabels(): void {
    labels.clearLayers();
    for (const town of selectTowns(map)) labels.addLayer(createLabel(town, isDark));
  }

  map.on('moveend', drawLabels);
  drawLabels();
}
