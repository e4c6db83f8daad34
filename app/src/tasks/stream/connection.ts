import {MINUTE_MS, SECOND_MS, type StreamEvents} from '@child-gps-tracker/core';
import {createParser} from 'eventsource-parser';

const OPENING_PATIENCE_MS = 15 * SECOND_MS;
/** Two missed heartbeats. */
const SILENCE_PATIENCE_MS = 100 * SECOND_MS;
const BACKOFF_MS = {first: SECOND_MS, last: 60 * SECOND_MS};
/** XHR keeps the whole response in memory, so the stream starts afresh now and then. */
const RENEW_AFTER = {characters: 512 * 1024, ms: 30 * MINUTE_MS};
/** A stream that opens and is cut at once must not be retried in a tight loop. */
const STEADY_AFTER_MS = 10 * SECOND_MS;
const OUR_REFUSAL = /"code":\s*"unauthorized"/;

export type StreamEvent = {
  [Name in keyof StreamEvents]: {name: Name; data: StreamEvents[Name]};
}[keyof StreamEvents];

export type ConnectionOptions = {
  /** Asked at each attempt, since the cursor moves. */
  target: () => {url: string; headers: Record<string, string>};
  onEvent: (event: StreamEvent) => void;
  onDown: () => void;
  onUnauthorized: () => void;
};

/** Keeps one event stream open. It knows nothing of the app's life or its store. */
export class StreamConnection {
  private request: XMLHttpRequest | null = null;
  /** The watchdog while a request is open, else the wait before the next. */
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;

  constructor(private readonly options: ConnectionOptions) {}

  /** Connects now, in place of any connection or wait under way. */
  open(): void {
    this.close();
    const {url, headers} = this.options.target();
    const request = new XMLHttpRequest();
    const openedAt = Date.now();
    let read = 0;
    const parser = createParser({
      onEvent: ({event, data}) => {
        if (this.request === request) {
          this.options.onEvent({
            name: event,
            data: JSON.parse(data),
          } as StreamEvent);
        }
      },
    });
    const fail = () => {
      this.failures =
        read > 0 && Date.now() - openedAt > STEADY_AFTER_MS ? 0 : this.failures;
      this.retryLater();
    };
    const readMore = () => {
      const text =
        request.status === 200 ? request.responseText.slice(read) : '';
      read += text.length;
      if (text) {
        this.after(SILENCE_PATIENCE_MS, fail);
        try {
          parser.feed(text);
        } catch {
          // Reading on would skip the rest of this piece. Starting again replays it.
          fail();
        }
      }
    };

    // React Native streams a response only if this is set before `send`.
    request.onprogress = () => {
      readMore();
      const isSpent =
        read > RENEW_AFTER.characters || Date.now() - openedAt > RENEW_AFTER.ms;
      if (isSpent && this.request === request) {
        this.failures = 0;
        this.open();
      }
    };
    // Only after a clean end: React Native puts an error's text in place of the response.
    request.onload = readMore;
    request.onloadend = () => {
      if (this.request !== request) {
        return;
      }
      // A 401 from a proxy or a Wi-Fi sign-in page says nothing about our session.
      if (request.status === 401 && OUR_REFUSAL.test(request.responseText)) {
        this.close();
        this.options.onUnauthorized();
      } else {
        fail();
      }
    };
    this.request = request;
    request.open('GET', url);
    Object.entries({Accept: 'text/event-stream', ...headers}).forEach(
      ([name, value]) => request.setRequestHeader(name, value),
    );
    this.after(OPENING_PATIENCE_MS, fail);
    request.send();
  }

  close(): void {
    const {request} = this;
    this.request = null;
    clearTimeout(this.timer);
    if (request) {
      request.onprogress = null;
      request.onload = null;
      request.onloadend = null;
      request.abort();
    }
  }

  private after(delayMs: number, action: () => void) {
    clearTimeout(this.timer);
    this.timer = setTimeout(action, delayMs);
  }

  private retryLater() {
    this.close();
    const longestMs = Math.min(
      BACKOFF_MS.last,
      BACKOFF_MS.first * 2 ** (this.failures + 1),
    );
    this.failures += 1;
    // The jitter keeps every phone from coming back at once after a restart.
    this.after(longestMs * (0.5 + Math.random() / 2), () => this.open());
    this.options.onDown();
  }
}
