import {Command} from 'commander';
import type {ReplayOptions} from './commands/replay';
import {ingestKeyOf} from './dataDir';
import {CommandError} from './errors';
import {readSettings} from './settings';
import {VERSION} from './version';

const settings = () => readSettings(process.env);

// Each command loads its own code, so that none waits for another's libraries.
const program = new Command('child-gps-tracker')
  .description(
    'The server and web app. Settings come from the environment: see docs/server.md.',
  )
  .version(VERSION)
  .showHelpAfterError();

program
  .command('serve', {isDefault: true})
  .description('serve the API and the web app (the default)')
  .action(async () => (await import('./commands/serve')).serve(settings()));

program
  .command('ingest-key')
  .description('print the key that the tracker cloud must send')
  .action(() => console.log(ingestKeyOf(settings())));

program
  .command('reset-password <EMAIL>')
  .description('give an account a new password, and sign it out everywhere')
  .action(async (email: string) =>
    (await import('./commands/accounts')).resetPassword(settings(), email),
  );

program
  .command('release-device <ID>')
  .description(
    'remove a tracker, with its data, from the account that claimed it',
  )
  .action(async (id: string) =>
    (await import('./commands/accounts')).releaseDevice(settings(), id),
  );

program
  .command('replay <FILE>')
  .description('post a GPX or CSV recording to a running server, as of now')
  .option('--device <ID>', 'the 15-digit ID of a tracker added in the app')
  .option('--pace <TIMES>', 'how many times faster than recorded', '10')
  .option('--url <URL>', "the server's address (default: from HOST and PORT)")
  .option('--dry-run', 'print the points as read, and post nothing')
  .action(async (file: string, options: ReplayOptions) =>
    (await import('./commands/replay')).replay(settings(), file, options),
  );

program
  .command('demo')
  .description('serve a throwaway account with a simulated school run')
  .action(async () => (await import('./commands/demo')).demo(settings()));

program
  .command('import-places <FILE>')
  .description('import addresses from an OpenStreetMap .osm.pbf extract')
  .action(async (file: string) =>
    (await import('./commands/importPlaces')).importPlaces(settings(), file),
  );

program
  .command('backup <FILE>')
  .description('write all data to a new file, even while the server runs')
  .action(async (file: string) =>
    (await import('./commands/backup')).backup(settings(), file),
  );

program
  .command('restore <FILE>')
  .description('fill an empty database from a backup')
  .action(async (file: string) =>
    (await import('./commands/backup')).restore(settings(), file),
  );

program.parseAsync().catch(error => {
  // The system's own messages name the file and the cause.
  const isMendable =
    error instanceof CommandError ||
    (error instanceof Error && 'syscall' in error);
  console.error(isMendable ? error.message : error);
  process.exitCode = 1;
});
