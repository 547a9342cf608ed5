import { admin } from './admin/command';
import { serve, start } from './launch';
import { OperatorError } from './operatorError';
import { isOutage } from './outage';
import { readSettings, type Settings } from './settings';

const USAGE = `Usage: kochi COMMAND
  start   Run the API and the browser preview on this machine
  serve   Run the production API
  admin   Do an operator’s task`;

const COMMANDS = new Map<string, (settings: Settings, args: string[]) => Promise<void>>(
  Object.entries({ start, serve, admin }),
);

const [name = '--help', ...args] = process.argv.slice(2);
try {
  const command = COMMANDS.get(name);
  if (command) await command(readSettings(process.env), args);
  else if (['help', '--help', '-h'].includes(name)) console.log(USAGE);
  else throw new OperatorError(USAGE);
} catch (error) {
  console.error(error instanceof Error && speaksForItself(error) ? error.message : error);
  process.exit(1);
}

/** The operator can put these right, and a stack trace would only hide them. */
function speaksForItself(error: Error): boolean {
  return error instanceof OperatorError || isOutage(error) || 'syscall' in error;
}
