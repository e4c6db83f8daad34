const listeners = new Set();
const exchanges = new Map();
let lastId = 0;

const emit = (name, ...args) =>
  [...listeners]
    .filter(each => each.name === name)
    .forEach(({listener}) => listener(args));

/** One request, as the other end sees it. */
function createExchange(id, request, isIncremental) {
  let body = '';
  const exchange = {
    ...request,
    isOpen: () => exchanges.has(id),
    begin: status => emit('didReceiveNetworkResponse', id, status, {}, ''),
    write(text) {
      body += text;
      if (isIncremental) {
        emit('didReceiveNetworkIncrementalData', id, text, body.length, -1);
      }
    },
    end(error = '', isTimeout = false) {
      if (exchanges.delete(id)) {
        if (!isIncremental && !error) {
          emit('didReceiveNetworkData', id, body);
        }
        emit('didCompleteNetworkResponse', id, error, isTimeout);
      }
    },
    answer(status, text) {
      exchange.begin(status);
      exchange.write(text);
      exchange.end();
    },
  };
  return exchange;
}

/** The native side of React Native's real XMLHttpRequest. No socket is opened. */
export const networking = {
  /** Given each exchange. */
  serve: null,

  addListener(name, listener) {
    const entry = {name, listener};
    listeners.add(entry);
    return {remove: () => listeners.delete(entry)};
  },
  sendRequest(method, _name, url, headers, data, _type, ...rest) {
    const [isIncremental, timeoutMs, onCreated] = rest;
    const id = ++lastId;
    const request = {method, url: new URL(url), headers, data};
    const exchange = createExchange(id, request, isIncremental);
    exchanges.set(id, exchange);
    onCreated(id);
    if (timeoutMs > 0) {
      setTimeout(() => exchange.end('timeout', true), timeoutMs);
    }
    networking.serve(exchange);
  },
  abortRequest: id => exchanges.delete(id),

  /** As when the app's process ends: nobody is told. */
  forgetAll() {
    exchanges.clear();
    listeners.clear();
  },
};
