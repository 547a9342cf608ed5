import { OperatorError } from '../operatorError';
import type { Settings } from '../settings';
import { TASKS } from './tasks';

const tasks = new Map(Object.entries(TASKS));

const USAGE = [
  'Usage: npm run admin -- TASK',
  ...[...tasks].map(
    ([name, { takes, does }]) => `  ${[name, ...takes].join(' ').padEnd(20)}${does}`,
  ),
].join('\n');

/** Runs one of the operator's tasks. */
export async function admin(settings: Settings, [name = 'help', ...args]: string[]): Promise<void> {
  if (['help', '--help', '-h'].includes(name)) return console.log(USAGE);
  const task = tasks.get(name);
  // An unset shell variable gives a blank folder, which would mean the current one.
  if (task?.takes.length !== args.length || args.includes('')) throw new OperatorError(USAGE);
  console.log(await task.run(settings, ...args));
}
