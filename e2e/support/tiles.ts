import {once} from 'node:events';
import {readFile} from 'node:fs/promises';
import {createServer} from 'node:http';
import {join} from 'node:path';

/** A map provider on loopback. With no folder of tiles it has none, and the app must still work. */
export async function startTiles(folder?) {
  const referers = [];
  const server = createServer(async (request, response) => {
    referers.push(request.headers.referer);
    const isTile = folder && /^[/\d]+\.png$/.test(request.url);
    const tile =
      isTile && (await readFile(join(folder, request.url)).catch(() => null));
    response
      .writeHead(tile ? 200 : 404, {'content-type': 'image/png'})
      .end(tile || undefined);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  return {
    origin,
    url: `${origin}/{z}/{x}/{y}.png`,
    referers,
    close: () => server.close().closeAllConnections(),
  };
}
