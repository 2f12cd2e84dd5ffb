import { createWebSocketNotifier } from './notifier';

let sockets: FakeWebSocket[];

class FakeWebSocket {
  onopen;
  onmessage;
  onclose;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {
    sockets.push(this);
  }

  receive(event: object) {
    this.onmessage?.({ data: JSON.stringify(event) });
  }
}

function registerNotifier() {
  const notifier = createWebSocketNotifier('https://api.kkachi.test');
  const listener = jest.fn();
  let accessToken = 'first-token';
  const refreshAccessToken = jest.fn(async () => {
    accessToken = 'second-token';
  });
  notifier.onMessage(listener);
  const unregister = notifier.register({ getAccessToken: () => accessToken, refreshAccessToken });
  return { listener, refreshAccessToken, unregister };
}

/** Closes the latest socket, and returns the time until the next one opens. */
async function measureReconnectDelay(code = 1006) {
  const closedAt = Date.now();
  const socketCount = sockets.length;
  sockets.at(-1).onclose({ code });
  while (sockets.length === socketCount) {
    await jest.advanceTimersByTimeAsync(100);
  }
  return Date.now() - closedAt;
}

beforeEach(() => {
  sockets = [];
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

it('sends the token in the first frame and not in the URL', () => {
  registerNotifier();

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://api.kkachi.test/events');
  expect(sockets[0].send).toHaveBeenCalledWith('{"accessToken":"first-token"}');
});

it('delivers server events', () => {
  const { listener } = registerNotifier();

  sockets[0].receive({ type: 'roster' });

  expect(listener).toHaveBeenCalledWith({ type: 'roster' });
});

it.each(['{"type":"futureEvent"}', '{"type":"batch"}', 'not json'])('ignores the frame %s', (data) => {
  const { listener } = registerNotifier();

  sockets[0].onmessage({ data });

  expect(listener).not.toHaveBeenCalled();
});

it('reports a closed connection', () => {
  const { listener } = registerNotifier();

  sockets[0].onclose({ code: 1006 });

  expect(listener).toHaveBeenCalledWith({ type: 'disconnected' });
});

it('doubles the reconnect delay up to 30 s', async () => {
  registerNotifier();

  const delays = [];
  for (let attempt = 0; attempt < 7; attempt += 1) {
    delays.push(await measureReconnectDelay());
  }

  expect(delays).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

it('resets the reconnect delay after a ready event', async () => {
  registerNotifier();
  await measureReconnectDelay();
  await measureReconnectDelay();

  sockets.at(-1).receive({ type: 'ready' });

  expect(await measureReconnectDelay()).toBe(1_000);
});

it('replaces a connection that never becomes ready', async () => {
  registerNotifier();

  await jest.advanceTimersByTimeAsync(16_000);

  expect(sockets).toHaveLength(2);
});

it('replaces a connection that misses a heartbeat', async () => {
  registerNotifier();
  sockets[0].receive({ type: 'ready' });

  await jest.advanceTimersByTimeAsync(36_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(2);
});

it('keeps a connection that receives heartbeats', async () => {
  registerNotifier();

  for (let heartbeat = 0; heartbeat < 4; heartbeat += 1) {
    sockets[0].receive({ type: 'heartbeat' });
    await jest.advanceTimersByTimeAsync(25_000);
  }

  expect(sockets).toHaveLength(1);
});

it('reconnects with a refreshed token after close code 4401', async () => {
  registerNotifier();

  await measureReconnectDelay(4401);
  sockets[1].onopen();

  expect(sockets[1].send).toHaveBeenCalledWith('{"accessToken":"second-token"}');
});

it('reconnects when the refresh fails', async () => {
  const { refreshAccessToken } = registerNotifier();
  refreshAccessToken.mockRejectedValue(new Error('Network Error'));

  expect(await measureReconnectDelay(4401)).toBe(1_000);
});

it('closes the socket without reconnecting when unregistered', async () => {
  const { unregister } = registerNotifier();

  unregister();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(sockets[0].close).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});

it('does not reconnect when unregistered during a refresh', async () => {
  const { unregister } = registerNotifier();
  sockets[0].onclose({ code: 4401 });

  unregister();
  await jest.advanceTimersByTimeAsync(120_000);

  expect(sockets).toHaveLength(1);
});
