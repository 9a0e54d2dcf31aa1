import { useRef, useState } from 'react';
import { errorText } from '../../i18n/index.js';

/** Runs one piece of work at a time, and keeps the message of the last one if it failed. */
export default function useTask() {
  // A ref as well as state: a second tap can arrive before the next render.
  const running = useRef(false);
  const [state, setState] = useState({ busy: false, error: null });

  async function run(work) {
    if (running.current) {
      return;
    }
    running.current = true;
    setState({ busy: true, error: null });
    let error = null;
    try {
      await work();
    } catch (failure) {
      error = errorText(failure);
    }
    running.current = false;
    setState({ busy: false, error });
  }

  return { ...state, run };
}
