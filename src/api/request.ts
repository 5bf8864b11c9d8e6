import { convertRequestError, isApiError } from './errors';

/** Awaits a generated SDK call and returns its validated body, or throws an ApiError. */
export async function callApi<Body>(request: Promise<{ data: Body }>): Promise<Body> {
  try {
    return (await request).data;
  } catch (error) {
    throw convertRequestError(error);
  }
}

/** Runs `sendRequest` a second time if its first response is malformed. */
export async function retryMalformedOnce<Body>(sendRequest: () => Promise<Body>): Promise<Body> {
  try {
    return await sendRequest();
  } catch (error) {
    if (isApiError(error, 'malformed')) {
      return sendRequest();
    }
    throw error;
  }
}
