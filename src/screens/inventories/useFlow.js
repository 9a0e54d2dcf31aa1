import useTask from '../../components/forms/useTask.js';
import useAttempt from '../common/useAttempt.js';

/**
 * A press handler for a thunk that reads before it asks. It runs one at a time, or a double tap
 * would leave a second question waiting.
 */
export default function useFlow(thunk) {
  const attempt = useAttempt();
  const task = useTask();
  return () => task.run(() => attempt(thunk));
}
