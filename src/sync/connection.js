import { CALLS } from '../api/calls.js';
import { send } from '../api/http.js';
import { AppError } from '../rules/AppError.js';

const CODE_OF_STATUS = { 401: 'sessionExpired', 413: 'requestTooLarge' };

/** axios leaves JSON that does not parse as text, and a body that was broken off as nothing. */
const isCutShort = ({ headers, data }) =>
  data === undefined ||
  (typeof data === 'string' && /json/.test(headers['content-type']));

// The axios error is not kept as the cause: it holds the password or the token.
function failureOf({ response }, codes) {
  if (!response) {
    return new AppError('serverUnreachable');
  }
  if (isCutShort(response)) {
    return new AppError('replyCutShort');
  }
  const { status, data } = response;
  if (typeof data?.code === 'string') {
    return new AppError(data.code, data.params);
  }
  const fallback = status >= 500 ? 'serverFailed' : 'notOurServer';
  return new AppError({ ...CODE_OF_STATUS, ...codes }[status] ?? fallback);
}

/** The API's calls on one `{ serverUrl, token, signal }`. Each gives its body or throws an AppError. */
export function connect(target) {
  const bind =
    ({ request, isAnswer, codes }) =>
    async argument => {
      const response = await send(target, request(argument)).catch(error => {
        throw failureOf(error, codes);
      });
      if (!isAnswer(response)) {
        throw new AppError(
          isCutShort(response) ? 'replyCutShort' : 'notOurServer',
        );
      }
      return response.data;
    };
  return Object.fromEntries(
    Object.entries(CALLS).map(([name, call]) => [name, bind(call)]),
  );
}

/** Best effort, so that signing out works offline. */
export const revoke = login =>
  login &&
  connect(login)
    .signOut()
    .catch(() => {});

/** Rejects if the server cannot be asked, or if the account is there and the token is no good. */
export const isAccountGone = login =>
  connect(login)
    .checkAccount()
    .then(
      () => false,
      error => error.code === 'accountGone' || Promise.reject(error),
    );
