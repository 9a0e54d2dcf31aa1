import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useReducer, useRef } from 'react';
import { useSelector } from 'react-redux';

/**
 * A number that changes when the database does. On a hidden screen it stands still until the
 * screen is shown again, so a scan never pays for lists that nobody sees.
 */
export default function useRevision({ ignoreLines } = {}) {
  const navigation = useContext(NavigationContext);
  const [, shown] = useReducer(times => times + 1, 0);
  useEffect(() => navigation?.addListener('focus', shown), [navigation]);

  const seen = useRef(0);
  seen.current = useSelector(({ workspace }) =>
    navigation?.isFocused() === false
      ? seen.current
      : workspace.revision + (ignoreLines ? 0 : workspace.lineRevision),
  );
  return seen.current;
}
