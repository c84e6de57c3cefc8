// Usage: node socket_client.mjs <url> <token>. Prints each event as a JSON line: [name, payload].
import { io } from 'socket.io-client';

const [url, token] = process.argv.slice(2);
const socket = io(url, { transports: ['websocket'], auth: { token }, reconnection: false });

const printEvent = (name, payload = null) => console.log(JSON.stringify([name, payload]));

socket.on('connect', () => printEvent('connect'));
socket.on('connect_error', (error) => printEvent('connect_error', error.message));
socket.on('disconnect', (reason) => printEvent('disconnect', reason));
socket.onAny(printEvent);
