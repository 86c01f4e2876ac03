// Stands in for the ECB on loopback.
import { createServer } from 'node:http';
import { ecbFeed } from '../../__tests__/fixtures/ecbFeed';

createServer((_, response) => {
  response.writeHead(200, { 'Content-Type': 'text/xml' }).end(ecbFeed());
}).listen(Number(process.argv[2]), '127.0.0.1');
