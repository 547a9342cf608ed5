import { create } from 'zustand';
import type { Inscription } from './lettering';

/** How long a print may take. Past it, something is stuck. */
const PATIENCE_SECONDS = 20;

export interface PrintOrder extends Inscription {
  /** An upright photo of any shape. Its centre square is printed. */
  photoUri: string;
}

export interface PrintJob extends PrintOrder {
  id: number;
  resolve: (printUri: string) => void;
  reject: (error: unknown) => void;
}

/** What `PrintStage` is drawing. Jobs overlap, so the shutter never waits behind the queue. */
export const usePrintJobs = create<PrintJob[]>(() => []);

let lastId = 0;

/** Frames a photo, and resolves with the uri of a temporary JPEG that the caller then owns. */
export async function composePrint(order: PrintOrder): Promise<string> {
  const id = ++lastId;
  let watchdog: ReturnType<typeof setInterval> | undefined;
  try {
    return await new Promise<string>((resolve, reject) => {
      // Ticks, not one timeout: time that the app spends asleep in a pocket must not count.
      let seconds = 0;
      watchdog = setInterval(() => {
        if (++seconds >= PATIENCE_SECONDS) reject(new Error('The print was not drawn in time.'));
      }, 1000);
      usePrintJobs.setState(jobs => [...jobs, { ...order, id, resolve, reject }], true);
    });
  } finally {
    clearInterval(watchdog);
    usePrintJobs.setState(jobs => jobs.filter(job => job.id !== id), true);
  }
}
