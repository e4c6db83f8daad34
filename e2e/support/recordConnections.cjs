// Preloaded into a server, to log every connection and name look-up that it starts.
const dns = require('node:dns');
const net = require('node:net');

const logging = (owner, name, describe) => {
  const original = owner[name];
  owner[name] = function (...parameters) {
    console.log(`contact: ${describe(parameters.flat()[0])}`);
    return original.apply(this, parameters);
  };
};

logging(
  net.Socket.prototype,
  'connect',
  target => target.path ?? target.host ?? target,
);
logging(dns, 'lookup', host => host);
