import { useEffect, useState } from 'react';
import Pill from './Pill.js';

const DOUBLE_TAP_MS = 600;

/** A pill that appears where another was just tapped, and so must not take a double tap's second half. */
export default function LatePill(props) {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setReady(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Pill disabled={!ready} {...props} />;
}
