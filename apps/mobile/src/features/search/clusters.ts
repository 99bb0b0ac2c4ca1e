import type { VenuePin } from '@single-shift/api-client';
import Supercluster from 'supercluster';
import type { Position } from '../../device/location';
import { CLOSEST_ZOOM } from '../../device/map-props';
import { WORLD_WIDTH } from './use-camera';

/** Pins closer than this would cover one another. */
const PIN_WIDTH = 72;

export type Venue = Pick<VenuePin, 'venueId' | 'venueName' | 'lat' | 'lng' | 'hourlyYen'>;

export interface Cluster extends Position {
  id: string;
  venues: Venue[];
  /** Where it comes apart. One venue alone has none. */
  splitZoom?: number;
}

export function clustersOf(venues: Venue[], zoom: number): Cluster[] {
  const options = { radius: PIN_WIDTH, extent: WORLD_WIDTH, maxZoom: CLOSEST_ZOOM };
  const index = new Supercluster<Venue, object>(options).load(
    venues.map((venue) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [venue.lng, venue.lat] },
      properties: venue,
    })),
  );
  return index.getClusters([-180, -90, 180, 90], zoom).map(({ geometry, properties }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    if (!('cluster' in properties))
      return { id: properties.venueId, lat, lng, venues: [properties] };
    const members = index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties);
    const splitZoom = Math.min(index.getClusterExpansionZoom(properties.cluster_id), CLOSEST_ZOOM);
    return {
      id: members.map((venue) => venue.venueId).join(),
      lat,
      lng,
      venues: members,
      splitZoom,
    };
  });
}
