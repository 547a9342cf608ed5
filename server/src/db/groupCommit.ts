import { setImmediate as nextTurn } from 'node:timers/promises';
import type Sqlite from 'better-sqlite3';

/** A request takes a few turns to reach its write, and an idle turn costs far less than an fsync. */
const TURNS_TO_GATHER = 4;

export interface GroupCommit {
  /** Runs `work` atomically, and settles once its group is on the disk. */
  add<Result>(work: () => Promise<Result>): Promise<Result>;
  /** Runs `task` after the groups that are waiting, outside any transaction. */
  between(task: () => void): Promise<void>;
}

interface Job {
  /** Does the work, and returns how to tell the caller of it. */
  run(): Promise<() => void>;
  reject(error: unknown): void;
}

/**
 * Writes that arrive together share one transaction, and so one fsync.
 * Each has its own savepoint, so a refusal undoes only the write that was refused.
 */
export function createGroupCommit(connection: Sqlite.Database): GroupCommit {
  const begin = connection.prepare('begin immediate');
  const commit = connection.prepare('commit');
  const rollback = connection.prepare('rollback');
  const savepoint = connection.prepare('savepoint job');
  const release = connection.prepare('release job');
  const undo = connection.prepare('rollback to job');

  let waiting: Job[] = [];
  let last: Promise<unknown> = Promise.resolve();

  function between(task: () => void | Promise<void>): Promise<void> {
    const done = last.then(task);
    last = Promise.allSettled([done]);
    return done;
  }

  async function runAlone(job: Job): Promise<() => void> {
    savepoint.run();
    const settle = await job.run().catch((error: unknown) => {
      // A full disk or an I/O error ends the whole transaction.
      if (!connection.inTransaction) throw error;
      undo.run();
      return () => job.reject(error);
    });
    release.run();
    return settle;
  }

  async function commitWaiting(): Promise<void> {
    for (let turn = 0; turn < TURNS_TO_GATHER; turn++) await nextTurn();
    const group = waiting;
    waiting = [];
    try {
      begin.run();
      const outcomes = [];
      for (const job of group) outcomes.push(await runAlone(job));
      commit.run();
      outcomes.forEach(settle => settle());
    } catch (error) {
      group.forEach(job => job.reject(error));
      if (connection.inTransaction) rollback.run();
    }
  }

  return {
    between,
    add: work =>
      new Promise((resolve, reject) => {
        const run = async (): Promise<() => void> => {
          const result = await work();
          return () => resolve(result);
        };
        if (waiting.push({ run, reject }) === 1) void between(commitWaiting);
      }),
  };
}
