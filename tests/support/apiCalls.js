import { PASSWORD, newEmail } from './testPhone.js';

export const credentials = (email = newEmail(), password = PASSWORD) => ({
  body: { email, password },
});

/** The HTTP API without the app's client. Each call gives `{ status, ...body }`. */
export function apiCalls(getServer) {
  async function call(
    route,
    { token, body, headers, url = getServer().url } = {},
  ) {
    const [method, path] = route.split(' ');
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const answer = await response.json().catch(() => ({}));
    return { status: response.status, ...answer };
  }

  return {
    call,
    signUp: email => call('POST /auth/signup', credentials(email)),
    signIn: (email, password) =>
      call('POST /auth/signin', credentials(email, password)),
    push: ({ token }, body) => call('POST /sync/push', { token, body }),
    pull: ({ token }, since = 0) =>
      call(`GET /sync/pull?since=${since}`, { token }),
    upload({ token }, bytes) {
      const body = new FormData();
      body.append('file', new Blob([bytes]), 'photo.jpg');
      return call('POST /media', { token, body });
    },
  };
}
