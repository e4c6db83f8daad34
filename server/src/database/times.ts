// The rules count in epoch milliseconds, the driver in Dates, the API in text.

export const toMs = (date: Date | null) => date && date.getTime();
export const toDate = (ms: number | null) =>
  ms === null ? null : new Date(ms);
export const toText = (date: Date | null) => date && date.toISOString();
