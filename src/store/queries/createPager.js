const PAGE = 30;

/**
 * A list that is read a page at a time, as an external store. One read runs at once, and requests
 * that pile up behind it collapse into one, so fast typing or scanning never builds a backlog.
 * `starts` counts the times that it has started over from the top.
 */
export default function createPager() {
  let state = { rows: [], loading: true, error: null, starts: 0 };
  let readPage = null;
  let cursor = null;
  let reading = false;
  const wanted = new Set();
  const listeners = new Set();

  function publish(changes) {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  }

  async function fetchRows(after, limit) {
    const page = await readPage({ after, limit });
    cursor = page.length < limit ? null : page[page.length - 1];
    return page;
  }

  async function readWanted() {
    if (wanted.delete('restart')) {
      wanted.clear();
      const source = readPage;
      const rows = await fetchRows(null, PAGE);
      // The latest query wins: rows for an older one are not worth drawing.
      if (source === readPage) {
        const starts = state.starts + 1;
        publish({ rows, loading: false, error: null, starts });
      }
    } else if (wanted.delete('reload')) {
      publish({
        rows: await fetchRows(null, Math.max(PAGE, state.rows.length)),
        error: null,
      });
    } else if (wanted.delete('more') && cursor) {
      const page = await fetchRows(cursor, PAGE);
      const shown = new Set(state.rows.map(row => row.id));
      publish({
        rows: [...state.rows, ...page.filter(row => !shown.has(row.id))],
      });
    }
  }

  async function request(what) {
    wanted.add(what);
    if (reading) {
      return;
    }
    reading = true;
    while (wanted.size) {
      await readWanted().catch(error => publish({ error, loading: false }));
    }
    reading = false;
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    getState: () => state,
    /** `source({ after, limit })` resolves to the rows that follow the row `after`. */
    readFrom(source) {
      readPage = source;
      request('restart');
    },
    restart: () => request('restart'),
    /** Reads again as many rows as are loaded, so the scroll position holds. */
    reload: () => request('reload'),
    loadMore: () => request('more'),
    /** Changes rows where they stand. */
    patch(fresh) {
      const byId = new Map(fresh.map(row => [row.id, row]));
      if (!state.rows.some(row => byId.has(row.id))) {
        return;
      }
      publish({
        rows: state.rows.map(row =>
          byId.has(row.id) ? { ...row, ...byId.get(row.id) } : row,
        ),
      });
    },
  };
}
