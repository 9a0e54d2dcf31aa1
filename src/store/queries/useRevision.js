import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useReducer, useRef } from 'react';
import { useSelector } from 'react-redux';

/**
 * A number that changes when the database does. It stands still while `paused` or on a hidden
 * screen, so a scan never pays for lists that nobody sees.
 */
export default function useRevision({ ignoreLines, paused } = {}) {
  const navigation = useContext(NavigationContext);
  const [, shown] = useReducer(times => times + 1, 0);
  useEffect(() => navigation?.addListener('focus', shown), [navigation]);

  const seen = useRef(0);
  seen.current = useSelector(({ workspace }) =>
    paused || navigation?.isFocused() === false
      ? seen.current
      : workspace.revision + (ignoreLines ? 0 : workspace.lineRevision),
  );
  return seen.current;
}
