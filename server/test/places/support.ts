import {join} from 'node:path';
import {runCommand} from '../support/command';
import {writeOsmPbf} from '../support/osm';
import {startStandIn} from '../support/standIn';

export const house = (point, street, number, tags?) => ({
  ...point,
  tags: {'addr:street': street, 'addr:housenumber': number, ...tags},
});

export const named = (point, name, tags = {amenity: 'cafe'}) => ({
  ...point,
  tags: {name, ...tags},
});

/** A running server, a signed-in parent, and the command beside them. */
export async function startWithParent(options?) {
  const server = await startStandIn(options);
  const parent = await server.signUp();
  const file = join(server.env.DATA_DIR, 'map.osm.pbf');
  const importFile = (path = file) =>
    runCommand(['import-places', path], server.env);
  const search = (q, centre?) =>
    parent.must('GET', `/geo/search?${new URLSearchParams({q, ...centre})}`);
  return {
    ...server,
    parent,
    file,
    importFile,
    async importMap(map) {
      writeOsmPbf(file, map);
      const {code, stderr} = await importFile();
      if (code !== 0) {
        throw new Error(stderr);
      }
    },
    search,
    labels: async (q, centre?) =>
      (await search(q, centre)).map(({label}) => label),
    reverse: async ({lat, lng}) =>
      (await parent.must('GET', `/geo/reverse?lat=${lat}&lng=${lng}`)).label,
  };
}
