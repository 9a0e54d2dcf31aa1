import axios from 'axios';

const TIMEOUT_MS = 60_000;

// A token must reach only the server that issued it, so a call can name no other host.
const http = axios.create({
  timeout: TIMEOUT_MS,
  allowAbsoluteUrls: false,
  maxRedirects: 0,
  proxy: false,
});

/** The address and token come with each call, so a sync run keeps those that it started with. */
export function send(
  { serverUrl, token, userId, signal },
  { headers, ...request },
) {
  return http.request({
    ...request,
    baseURL: serverUrl,
    signal,
    headers: {
      ...headers,
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(userId && { 'X-Account-Id': userId }),
    },
  });
}
