import { EARTH_RADIUS_METERS, RADIANS_PER_DEGREE, type Position } from '@lab/core/rules/distance';

/** Coordinates are kept as whole numbers, at OpenStreetMap's own precision. */
export const UNITS_PER_DEGREE = 1e7;
export const METERS_PER_UNIT = (EARTH_RADIUS_METERS * RADIANS_PER_DEGREE) / UNITS_PER_DEGREE;

// About 2 by 2 km at Moscow's latitude.
const CELL_HEIGHT = 200_000;
const CELL_WIDTH = 300_000;
const COLUMNS = (360 * UNITS_PER_DEGREE) / CELL_WIDTH + 1;

export interface Points {
  lat: Int32Array;
  lng: Int32Array;
}

export const positionAt = ({ lat, lng }: Points, index: number): Position => ({
  lat: lat[index]! / UNITS_PER_DEGREE,
  lng: lng[index]! / UNITS_PER_DEGREE,
});

const rowOf = (lat: number): number => Math.floor((lat + 90 * UNITS_PER_DEGREE) / CELL_HEIGHT);
const columnOf = (lng: number): number => Math.floor((lng + 180 * UNITS_PER_DEGREE) / CELL_WIDTH);

export const cellAt = ({ lat, lng }: Points, index: number): number =>
  rowOf(lat[index]!) * COLUMNS + columnOf(lng[index]!);

/** The cells under a box, given by two opposite corners. */
export function cellsUnder(latA: number, lngA: number, latB: number, lngB: number): number[] {
  const cells = [];
  const [west, east] = [columnOf(Math.min(lngA, lngB)), columnOf(Math.max(lngA, lngB))];
  for (let row = rowOf(Math.min(latA, latB)); row <= rowOf(Math.max(latA, latB)); row++) {
    for (let column = west; column <= east; column++) cells.push(row * COLUMNS + column);
  }
  return cells;
}

/** A cell and its eight neighbours. */
export const cellsAround = (cell: number): number[] =>
  [cell - COLUMNS, cell, cell + COLUMNS].flatMap((middle) => [middle - 1, middle, middle + 1]);
