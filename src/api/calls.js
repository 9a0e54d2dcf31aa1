const SIGN_OUT_TIMEOUT_MS = 5000;

const isEmpty = ({ status }) => status === 204;
const hasToken = ({ data }) =>
  typeof data?.token === 'string' && /^[\da-f-]{36}$/.test(data.userId);
const post = (url, data) => ({ method: 'post', url, data });

function photoForm(part) {
  const form = new FormData();
  form.append('file', part);
  return form;
}

/**
 * Each call's request, and how to tell its answer from some other server's. A Wi-Fi sign-in page
 * answers 200 to anything, and must never pass for an acknowledgement.
 */
export const CALLS = {
  signUp: {
    request: credentials => post('/auth/signup', credentials),
    isAnswer: hasToken,
  },
  signIn: {
    request: credentials => post('/auth/signin', credentials),
    isAnswer: hasToken,
  },
  signOut: {
    request: () => ({
      ...post('/auth/signout', {}),
      timeout: SIGN_OUT_TIMEOUT_MS,
    }),
    isAnswer: isEmpty,
  },
  checkAccount: {
    request: () => ({ url: '/account' }),
    isAnswer: isEmpty,
    codes: { 404: 'serverTooOld' },
  },
  changePassword: {
    request: passwords => post('/account/password', passwords),
    isAnswer: isEmpty,
    codes: { 404: 'serverTooOld' },
  },
  deleteAccount: {
    request: () => ({ method: 'delete', url: '/account' }),
    isAnswer: isEmpty,
  },
  push: {
    request: changes => post('/sync/push', changes),
    isAnswer: ({ data }) => Array.isArray(data?.rejected),
  },
  pull: {
    request: params => ({ url: '/sync/pull', params }),
    isAnswer: ({ data }) => Number.isInteger(data?.lastSyncAt),
  },
  uploadPhoto: {
    request: part => ({
      ...post('/media', photoForm(part)),
      headers: { 'Content-Type': 'multipart/form-data' },
    }),
    isAnswer: ({ data }) => typeof data?.url === 'string',
  },
  downloadPhoto: {
    request: url => ({ url, responseType: 'arraybuffer' }),
    isAnswer: ({ headers }) => headers['content-type'] === 'image/jpeg',
    // Its errors come as bytes too, so they are told by their status.
    codes: { 404: 'photoNotFound', 410: 'accountGone' },
  },
};
