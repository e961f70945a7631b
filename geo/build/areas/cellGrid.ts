import type { Point } from '@domain/shared/geometry';
import type { Bounds } from '../../mapPack';

/** Numbers the cells of a grid in degrees, counting east and then north from the South Pole. */
export class CellGrid {
  readonly columnCount: number;

  constructor(private readonly size: Point) {
    this.columnCount = Math.round(360 / size.lng);
  }

  getColumn(lng: number): number {
    return Math.floor((lng + 180) / this.size.lng);
  }

  getRow(lat: number): number {
    return Math.floor((lat + 90) / this.size.lat);
  }

  getCell = ({ lat, lng }: Point): number =>
    this.getRow(lat) * this.columnCount + this.getColumn(lng);

  getBounds(cell: number): Bounds {
    const west = (cell % this.columnCount) * this.size.lng - 180;
    const south = Math.floor(cell / this.columnCount) * this.size.lat - 90;
    return [west, south, west + this.size.lng, south + this.size.lat];
  }

  /** `cell` and those up to `margin` cells from it. */
  listCellsAround(cell: number, margin: number): number[] {
    const steps = Array.from({ length: 2 * margin + 1 }, (_, step) => step - margin);
    return steps.flatMap(rows => steps.map(columns => cell + rows * this.columnCount + columns));
  }
}
