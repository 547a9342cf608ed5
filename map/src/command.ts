import type { BuiltMap } from './builtMap';
import { ensureMap } from './ensureMap';

/** The map that MAP_SOURCES names. */
export function mapFromSettings(): Promise<BuiltMap> {
  return ensureMap({ sources: process.env.MAP_SOURCES, allowStarter: true, log: console.log });
}

/** Runs a command, and turns its failure into one line and a non-zero exit code. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
