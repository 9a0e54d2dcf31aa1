import account from './account.js';
import errors from './errors.js';
import screens from './screens.js';
import sheets from './sheets.js';

export default {
  ...screens,
  ...sheets,
  ...account,
  errors: { ...errors, ...sheets.errors, ...account.errors },
};
