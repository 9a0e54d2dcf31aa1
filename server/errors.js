import { AppError } from '../src/rules/AppError.js';

const STATUS_OF = {
  sessionExpired: 401,
  wrongCredentials: 401,
  wrongPassword: 403,
  signUpClosed: 403,
  photoNotFound: 404,
  emailTaken: 409,
  serverRestored: 409,
  accountGone: 410,
  photoTooLarge: 413,
  photoNotJpeg: 415,
  tooManyAttempts: 429,
  tooManyUploads: 429,
  serverFull: 507,
};

/** Every failure is answered as `{ code, params }`, which the app words in its own language. */
export function answerError(error, request, reply) {
  if (error instanceof AppError) {
    const { code, params } = error;
    return reply.code(STATUS_OF[code] ?? 400).send({ code, params });
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return reply
      .code(error.statusCode)
      .send({ code: 'requestInvalid', params: { detail: error.message } });
  }
  // The stack alone: a database error's other fields can quote the row that caused it.
  request.log.error({ route: request.routeOptions.url }, error.stack);
  return reply.code(500).send({ code: 'serverFailed', params: {} });
}
