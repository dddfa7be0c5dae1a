import { request } from 'node:http';

/** The native half of React Native's XMLHttpRequest, over real sockets. */
export function createNetworking(emit: (event: string, payload: unknown[]) => void) {
  const open = new Map<number, () => void>();
  let lastId = 0;

  function send(id: number, { method, url, headers, data, timeout }) {
    const finish = (error: string | null, timedOut = false) => {
      if (open.delete(id)) emit('didCompleteNetworkResponse', [id, error, timedOut]);
    };
    const call = request(url, { method, headers, timeout, agent: false }, async (response) => {
      emit('didReceiveNetworkResponse', [id, response.statusCode, response.headers, url]);
      const chunks = await response.toArray().catch(() => null);
      if (chunks) emit('didReceiveNetworkData', [id, Buffer.concat(chunks).toString()]);
      finish(chunks ? null : 'The connection broke');
    });
    open.set(id, () => call.destroy());
    call.on('error', (error) => finish(error.message));
    call.on('timeout', () => {
      finish('Timed out', true);
      call.destroy();
    });
    call.end(data?.string);
  }

  return {
    // iOS passes one object and is told the id; Android passes a list that includes it.
    sendRequest(...args: any[]) {
      if (typeof args[0] === 'object') {
        args[1](++lastId);
        return send(lastId, args[0]);
      }
      const [method, url, id, headers, data, , , timeout] = args;
      send(id, { method, url, headers: Object.fromEntries(headers), data, timeout });
    },
    abortRequest(id: number) {
      const destroy = open.get(id);
      open.delete(id);
      destroy?.();
    },
    addListener() {},
    removeListeners() {},
  };
}
