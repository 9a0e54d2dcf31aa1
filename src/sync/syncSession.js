import { AppError } from '../rules/AppError.js';
import { connect } from './connection.js';
import { runSync } from './run.js';
import { startScheduler } from './scheduler.js';

/** A long download redraws the screens this often, not after every page. */
const REDRAW_MS = 1000;

function batchChanges(onDataChanged) {
  let timer = null;
  const flush = () => {
    if (timer !== null) {
      clearTimeout(timer);
      timer = null;
      onDataChanged();
    }
  };
  const noteChange = () => {
    timer ??= setTimeout(flush, REDRAW_MS);
  };
  return { noteChange, flush };
}

function describeFailure(error) {
  const { code, params } =
    error instanceof AppError ? error : new AppError('unexpected');
  return { code, params };
}

/**
 * Keeps one workspace in sync under one login, until stopped. Returns `{ request, stop }`.
 * `afterRun` gets each run's error: null if it succeeded, undefined if it was stopped.
 */
export function startSyncSession(
  device,
  { workspace, login, report, onDataChanged, afterRun },
) {
  return startScheduler(device, async signal => {
    const { noteChange, flush } = batchChanges(onDataChanged);
    const server = connect({ ...login, signal });
    report({ syncing: true });
    const outcome = await runSync({
      ...workspace,
      server,
      device,
      noteChange,
    }).then(
      lastSyncedAt => ({ lastSyncedAt, error: null }),
      error => (signal.aborted ? {} : { error: describeFailure(error) }),
    );
    flush();
    await afterRun(outcome.error);
    report({ ...outcome, syncing: false });
    return !outcome.error;
  });
}
