import axios, { AxiosError } from 'axios';

const sendOverHttp = axios.getAdapter('http');

/**
 * Holds every request and response until the test delivers or drops it, in any order.
 * Responses carry `getTime()` as the server's time, so the test controls every clock.
 */
export function createFaultyNetwork(getTime) {
  const requests = [];
  const responses = [];
  const deliveredConfigs = [];

  function takeRandom(messages, random) {
    return messages.splice(random.getInteger(messages.length), 1)[0];
  }

  function failRequest({ config, reject }) {
    reject(new AxiosError('Dropped by the test', AxiosError.ERR_NETWORK, config));
  }

  async function sendToServer(config) {
    const result = await sendOverHttp(config).catch((error) => error);
    const response = result instanceof Error ? result.response : result;
    if (!response) {
      throw result;
    }
    response.headers['x-server-time'] = new Date(getTime()).toISOString();
    return result;
  }

  const actions = {
    async deliverRequest(random) {
      const request = takeRandom(requests, random);
      if (request) {
        deliveredConfigs.push(request.config);
        responses.push({ ...request, result: await sendToServer(request.config) });
      }
    },
    deliverResponse(random) {
      const response = takeRandom(responses, random);
      if (response) {
        (response.result instanceof Error ? response.reject : response.resolve)(response.result);
      }
    },
    dropRequest(random) {
      const request = takeRandom(requests, random);
      if (request) {
        failRequest(request);
      }
    },
    dropResponse(random) {
      const response = takeRandom(responses, random);
      if (response) {
        failRequest(response);
      }
    },
    /** The client times out, but its request still reaches the server, at any later time. */
    delayRequestPastTimeout(random) {
      const request = takeRandom(requests, random);
      if (request) {
        failRequest(request);
        requests.push(request);
      }
    },
    async duplicateWrite(random) {
      const config = random.pickElement(deliveredConfigs.filter(({ method }) => method !== 'get'));
      if (config) {
        await sendToServer(config);
      }
    },
  };

  return {
    ...actions,
    adapter: (config) =>
      new Promise((resolve, reject) => requests.push({ config, resolve, reject })),
    isIdle: () => requests.length === 0 && responses.length === 0,
  };
}
