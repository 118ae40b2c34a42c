import {EventEmitter, once} from 'node:events';
import {startHttpServer} from './startHttpServer';

it('finishes a request in progress before it stops', async () => {
  const requests = new EventEmitter();
  const server = await startHttpServer(
    (_request, response) => requests.emit('received', response),
    {host: '127.0.0.1', port: 0},
  );
  const clientResponse = fetch(`http://127.0.0.1:${server.port}`);
  const [serverResponse] = await once(requests, 'received');

  const shutdown = server.stop();
  serverResponse.end('done');
  await shutdown;

  expect(await (await clientResponse).text()).toBe('done');
});
