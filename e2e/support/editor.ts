import {openTracker} from './world';

/** Opens the editor for a new geofence, from the Map. */
export async function newGeofence(phone) {
  await openTracker(phone, 'Geofences');
  await phone.tap('Add geofence');
}

/** Saves, and gives the tracker's newest geofence as the server has it. */
export async function saveGeofence(phone, tracker) {
  await phone.tap('Save');
  await phone.button('Add geofence').waitFor();
  return (await tracker.read()).geofences.at(-1);
}

/** "School, Mon–Fri 08:00–15:00" from an address. Gives the taps it took from the Map. */
export async function addSchool(phone, typed, result) {
  phone.taps = 0;
  await newGeofence(phone);
  await phone.type('Search for an address', typed);
  await phone.tap(result);
  await phone.type('Name', 'School');
  await phone.tap(phone.control('radio', 'On a schedule'));
  await phone.tap('Save');
  await phone.button(/^School.*Mon–Fri 08:00–15:00/).waitFor();
  return phone.taps;
}
