/** A failure that the user can act on. `code` names its message under `errors` in src/i18n. */
export class AppError extends Error {
  constructor(code, params = {}, options) {
    super(code, options);
    this.name = 'AppError';
    this.code = code;
    this.params = params;
  }
}
