import { Command, CommanderError, InvalidArgumentError } from 'commander';
import { SetupError } from './platform/errors.js';

/**
 * Runs a command line, and prints why if it fails.
 * @param {string[]} args
 * @returns {Promise<number | undefined>} the exit code, if the process must end now
 */
export async function runCommand(args) {
  try {
    await defineCommands().parseAsync(args, { from: 'user' });
    return undefined;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    console.error(error instanceof SetupError ? error.message : error);
    return 1;
  }
}

/** Each command loads its own code, so that production never loads the demo. */
function defineCommands() {
  const program = new Command('gift-dating').description('The Gift Based Dating server');
  program.exitOverride();

  program
    .command('demo')
    .description('Try the whole app on this machine, with sample members and a sandbox store')
    .option('--port <number>', 'the port to listen on; 0 picks a free one', readPort, 4000)
    .option('--host <address>', 'listen beyond loopback; /demo then needs a key', '127.0.0.1')
    .option('--data <folder>', 'where to keep data, or :memory: to keep none', '.data')
    .option('--database-url <url>', 'use this PostgreSQL in place of the embedded one')
    .option('--empty', 'charities, but no sample members', false)
    .action(async (options) => (await import('./demo/main.js')).runDemo(options));

  program
    .command('serve')
    .description('Run in production, with settings from the environment')
    .action(async () => (await import('./main.js')).serve(process.env));

  const admin = program
    .command('admin')
    .description("An operator's tasks, run against the database at DATABASE_URL");
  program.helpCommand(false).hook('preSubcommand', async (_program, chosen) => {
    if (chosen === admin) (await import('./admin/index.js')).defineAdmin(admin);
  });

  return program;
}

/** @param {string} text */
function readPort(text) {
  if (!/^\d+$/.test(text) || Number(text) > 65535) {
    throw new InvalidArgumentError('A port is a number from 0 to 65535.');
  }
  return Number(text);
}
