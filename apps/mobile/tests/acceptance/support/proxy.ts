/** A loopback proxy in front of the test server, which injects network faults. */
import { once } from 'node:events';
import http from 'node:http';

import { API_URL } from './server';

const STATUS_BY_FAULT = { refused: 400, unauthorized: 401, throttled: 429, serverError: 500 };

/** The faults that a retry overcomes. */
export const FAULTS = [
  'dropRequest',
  'dropResponse',
  'stall',
  'unauthorized',
  'throttled',
  'serverError',
];

const openServers = [];

afterEach(() => {
  for (const server of openServers.splice(0)) server.close().closeAllConnections();
});

function answerWithError(response, status) {
  const body = { code: 'injected', message: `Injected status ${status}`, fields: {} };
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

/** Set `chooseFault` to a function from a request to a fault's name, or to undefined. */
export async function startProxy() {
  const proxy = {
    url: '',
    chooseFault: () => undefined,
    /** The idempotency keys that the server accepted, in order of first acceptance. */
    acceptedKeys: new Set(),
  };

  const server = http.createServer((request, response) => {
    const fault = proxy.chooseFault(request);
    if (fault === 'stall') return;
    if (fault === 'dropRequest') return void response.destroy();
    if (fault in STATUS_BY_FAULT) return answerWithError(response, STATUS_BY_FAULT[fault]);

    const options = { method: request.method, headers: request.headers, agent: false };
    const upstream = http.request(API_URL + request.url, options, (answer) => {
      const key = request.headers['idempotency-key'];
      if (key && answer.statusCode < 300) proxy.acceptedKeys.add(key);
      if (fault !== 'dropResponse') {
        return void answer.pipe(response.writeHead(answer.statusCode, answer.headers));
      }
      answer.resume();
      response.destroy();
    });
    upstream.on('error', () => response.destroy());
    request.pipe(upstream);
  });
  openServers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  proxy.url = `http://127.0.0.1:${server.address().port}`;
  return proxy;
}
