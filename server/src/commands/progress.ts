import {Presets, SingleBar} from 'cli-progress';

export type Progress = {update(done: number): void; stop(): void};

/** A log gets a line now and then, where a terminal redraws one bar. */
const LOG_EVERY_MS = 10_000;

/** On stderr, so that a command's result can be piped. Call `stop` on failure too. */
export function startProgress(label: string, total: number): Progress {
  const stream = process.stderr;
  const bar = new SingleBar(
    {
      stream,
      format: `{label} ${stream.isTTY ? '{bar} ' : ''}{percentage}% ({value} of {total})`,
      barsize: 30,
      noTTYOutput: true,
      notTTYSchedule: LOG_EVERY_MS,
      // Switched off, wrapping would stay off in a terminal after Ctrl+C.
      linewrap: true,
    },
    Presets.shades_classic,
  );
  bar.start(total, 0, {label});
  return {update: done => bar.update(done), stop: () => bar.stop()};
}
