import {METRES_PER_DEGREE, type LatLng} from '@child-gps-tracker/core';

/** Cuts the globe into numbered cells, `size` degrees a side. */
export class Cells {
  private readonly columns: number;

  constructor(readonly size: number) {
    this.columns = Math.round(360 / size);
  }

  of({lat, lng}: LatLng): number {
    return this.at(this.step(lat + 90), this.step(lng + 180));
  }

  /** The cells that a circle touches. */
  around({lat, lng}: LatLng, radiusM: number): number[] {
    const height = radiusM / METRES_PER_DEGREE;
    // Without a floor there would be no end of cells at the poles.
    const width = height / Math.max(0.1, Math.cos((lat * Math.PI) / 180));
    return this.span(lat + 90, height).flatMap(row =>
      this.span(lng + 180, width).map(column => this.at(row, column)),
    );
  }

  private step(degrees: number) {
    return Math.floor(degrees / this.size);
  }

  private span(middle: number, reach: number) {
    const first = this.step(middle - reach);
    const length = this.step(middle + reach) - first + 1;
    return Array.from({length}, (_, index) => first + index);
  }

  private at(row: number, column: number) {
    return row * this.columns + ((column + this.columns) % this.columns);
  }
}

export const ADDRESS_CELLS = new Cells(0.002);
/** About 10 km: enough to keep apart two towns that share a name. */
export const DISTRICTS = new Cells(0.1);
