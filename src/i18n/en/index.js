import joinSubjects from '../joinSubjects.js';
import account from './account.js';
import camera from './camera.js';
import catalogue from './catalogue.js';
import common from './common.js';
import count from './count.js';
import exporting from './exporting.js';
import history from './history.js';
import importing from './importing.js';
import inventories from './inventories.js';
import scanning from './scanning.js';
import storage from './storage.js';
import sync from './sync.js';

export default joinSubjects([
  account,
  camera,
  catalogue,
  common,
  count,
  exporting,
  history,
  importing,
  inventories,
  scanning,
  storage,
  sync,
]);
