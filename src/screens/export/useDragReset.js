import { useCallback, useReducer, useRef } from 'react';
import { State } from 'react-native-gesture-handler';

/**
 * DraggableFlatList can miss the end of a press that never became a pan. It then
 * ignores taps, and the next drag moves the row it still holds. After a drop it
 * clears itself late, which can end the next drag. It has no call to let go, so a
 * reset replaces it through `listKey`.
 */
export default function useDragReset() {
  const [listKey, reset] = useReducer(key => key + 1, 0);
  const list = useRef(null);

  const resetUnlessMoving = useCallback(() => {
    const { panGestureState, disabled: dropping } = list.current;
    if (panGestureState.value !== State.ACTIVE && !dropping.value) {
      reset();
    }
  }, []);

  const watch = animatedValues => {
    list.current = animatedValues;
  };
  return { listKey, watch, reset, resetUnlessMoving };
}
