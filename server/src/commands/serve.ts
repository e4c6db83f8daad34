import {startServer} from '../server';
import type {Settings} from '../settings';

export async function serve(settings: Settings): Promise<void> {
  const server = await startServer(settings);
  // A terminal and npm both send the signal, so it may well come twice.
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (closing ??= server.close()));
  }
  console.log(`Child GPS Tracker is running at ${server.url}

  1. Open that address, make an account, and add a tracker by its 15-digit ID.
  2. No hardware? Any 15 digits will do. Then replay a GPX or CSV recording:
       npx child-gps-tracker replay FILE --device ID
  3. A real tracker cloud needs the key: npx child-gps-tracker ingest-key

Data is kept in ${settings.databaseUrl ? 'the database at DATABASE_URL' : settings.dataDir}. Stop with Ctrl+C.`);
}
