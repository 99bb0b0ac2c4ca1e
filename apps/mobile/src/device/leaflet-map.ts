import { divIcon, latLngBounds, layerGroup, map as createMap, marker, tileLayer } from 'leaflet';
import type { Colors } from '../ui/theme';
import type { Bounds } from './bounds';
import { CLOSEST_ZOOM, type MapProps, type Pin, pinColors } from './map-props';

/** Leaflet treats strings as HTML, so text reaches it inside an element. */
const asText = (text: string) =>
  Object.assign(document.createElement('span'), { textContent: text });

function iconFor(pin: Pin, isSelected: boolean, colors: Colors) {
  const { ground, ink } = pinColors(pin, isSelected, colors);
  const html = asText(pin.label ?? '');
  Object.assign(html.style, {
    position: 'absolute',
    inset: '50% auto auto 50%',
    transform: 'translate(-50%, -50%)',
    padding: pin.label ? '6px 10px' : '9px',
    border: `2px solid ${ink}`,
    borderRadius: '999px',
    boxShadow: '0 1px 4px #0006',
    background: ground,
    color: ink,
    font: '700 13px system-ui',
    whiteSpace: 'nowrap',
  });
  return divIcon({ html, className: '', iconSize: [44, 44] });
}

export type LeafletMap = ReturnType<typeof drawMap>;

export function drawMap(
  holder: HTMLElement,
  isLive: boolean,
  { tiles, onSelect, onMove }: Required<Pick<MapProps, 'tiles' | 'onSelect' | 'onMove'>>,
) {
  const map = createMap(holder, {
    dragging: isLive,
    touchZoom: isLive,
    scrollWheelZoom: isLive,
    doubleClickZoom: isLive,
    keyboard: isLive,
    zoomControl: isLive,
    zoomAnimation: false,
    // Fits a frame exactly, as the phones' maps do.
    zoomSnap: 0,
  });
  map.attributionControl.setPrefix(false).addAttribution(asText(tiles.credit).innerHTML);
  tileLayer(tiles.url, { minZoom: 4, maxZoom: CLOSEST_ZOOM }).addTo(map);
  const markers = layerGroup().addTo(map);
  map.on('moveend', () => {
    const view = map.getBounds();
    onMove({
      south: view.getSouth(),
      west: view.getWest(),
      north: view.getNorth(),
      east: view.getEast(),
    });
  });

  return {
    takeIn({ south, west, north, east }: Bounds): void {
      map.fitBounds(latLngBounds([south, west], [north, east]), { animate: false });
    },
    showPins(pins: Pin[], selectedId: string | undefined, colors: Colors): void {
      markers.clearLayers();
      for (const pin of pins) {
        const icon = iconFor(pin, pin.id === selectedId, colors);
        marker(pin, { icon, title: pin.title, interactive: isLive, keyboard: isLive })
          .on('click keypress', () => onSelect(pin.id))
          .addTo(markers);
      }
    },
    remove: () => void map.remove(),
  };
}
