import pg from 'pg';

const REPEAT_AFTER_MS = 10_000;
const lastLoggedAt = new Map<string, number>();

function describe(error: unknown): string {
  if (error instanceof pg.DatabaseError) {
    // Messages about bad data quote it, and it may be a child's position.
    const quotesData = error.code?.startsWith('22');
    return `database error ${error.code} ${quotesData ? '' : error.message}`;
  }
  return error instanceof Error
    ? (error.stack ?? error.message)
    : String(error);
}

/** Logs a fault, but not the same one over and over while a database is down. */
export function logFault(during: string, error: unknown): void {
  const now = Date.now();
  if (now - (lastLoggedAt.get(during) ?? 0) >= REPEAT_AFTER_MS) {
    lastLoggedAt.set(during, now);
    console.error(
      `${new Date(now).toISOString()} ${during}: ${describe(error)}`,
    );
  }
}
