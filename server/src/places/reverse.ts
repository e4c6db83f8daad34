import type {LatLng} from '@child-gps-tracker/core';
import type {Db} from '../database/schema';
import {nearestAddress} from './imported';
import {loadTowns} from './towns';

/** A house farther off than this would send a parent to the wrong door. */
const ADDRESS_WITHIN_M = 150;

export async function describePoint(db: Db, point: LatLng): Promise<string> {
  const address = await nearestAddress(db, point, ADDRESS_WITHIN_M);
  if (address) {
    return address.label;
  }
  const town = (await loadTowns()).nearest(point);
  return town
    ? `Near ${town.name}`
    : `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}`;
}
