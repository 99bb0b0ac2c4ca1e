import { type Expression, sql } from 'kysely';

/** The straight line from a venue to a position, through a globe of radius 1. Null with no position. */
export const chordTo = (lat: Expression<number>, lng: Expression<number>) =>
  sql<number>`(venues.position <-> (select case when ${lat} is not null then globe_point(${lat}, ${lng}) end))`;

const EARTH_RADIUS_METERS = 6_371_000;

export const toMeters = (chord: number): number =>
  Math.round(2 * Math.asin(Math.min(1, chord / 2)) * EARTH_RADIUS_METERS);
