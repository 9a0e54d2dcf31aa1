import { useEffect, useReducer, useState } from 'react';
import { useDispatch } from 'react-redux';
import useRevision from './useRevision.js';

/**
 * Dispatches a memoised thunk now and whenever the data changes. `data` is undefined until the
 * first answer, and keeps the last one while a newer one is read.
 */
export default function useQuery(thunk, options) {
  const dispatch = useDispatch();
  const revision = useRevision(options);
  const [attempt, retry] = useReducer(times => times + 1, 0);
  const [result, setResult] = useState({});

  useEffect(() => {
    let wanted = true;
    dispatch(thunk).then(
      data => wanted && setResult({ data }),
      error => wanted && setResult({ error }),
    );
    return () => {
      wanted = false;
    };
  }, [dispatch, thunk, revision, attempt]);

  return { ...result, retry };
}
