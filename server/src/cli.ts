import {Command} from 'commander';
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

program.parseAsync().catch(error => {
  // The system's own messages name the file and the cause.
  const isMendable =
    error instanceof CommandError ||
    (error instanceof Error && 'syscall' in error);
  console.error(isMendable ? error.message : error);
  process.exitCode = 1;
});
