import { AppError } from './AppError.js';

const LONGEST_EMAIL = 254;
const PASSWORD_LENGTH = { min: 8, max: 200 };
const EMAIL = /^[^\s@\p{C}]+@[^\s@.\p{C}]+(\.[^\s@.\p{C}]+)+$/u;
// Matched by hand, since React Native's URL class does not validate.
const ADDRESS =
  /^(?:(https?):\/\/)?([a-z\d.-]+|\[[a-f\d:]+\])(:\d{1,5})?((?:\/[\w.~-]+)*)\/?$/i;
const LOCAL_HOST =
  /^([a-z\d-]+|.+\.local|\[::1\]|(10\.\d+|127\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)$/;

export const CREDENTIAL_FIELDS = {
  email: typed => {
    const email = typed.trim().toLowerCase();
    if (email.length > LONGEST_EMAIL || !EMAIL.test(email)) {
      throw new AppError('emailInvalid');
    }
    return email;
  },
  password: typed => {
    const { min, max } = PASSWORD_LENGTH;
    if (typed.length < min || typed.length > max) {
      throw new AppError('passwordLength', { min, max });
    }
    return typed;
  },
  serverUrl: typed => {
    const [, scheme = 'https', host, port = '', path] =
      typed.trim().match(ADDRESS) ?? [];
    if (!host || Number(port.slice(1)) > 65535) {
      throw new AppError('serverUrlInvalid');
    }
    const origin = `${scheme}://${host}${port}`.toLowerCase();
    // Plain HTTP would carry the password across the internet in the clear.
    if (origin.startsWith('http:') && !LOCAL_HOST.test(host.toLowerCase())) {
      throw new AppError('serverUrlInsecure');
    }
    return origin + path;
  },
};
