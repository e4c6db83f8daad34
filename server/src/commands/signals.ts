/** Aborts on Ctrl+C, a kill or a closed terminal, so that a command can clean up. */
export function stopSignal(): AbortSignal {
  const stop = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(name, () => stop.abort());
  }
  return stop.signal;
}
