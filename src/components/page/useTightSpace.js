import { useWindowDimensions } from 'react-native';
import useKeyboardOpen from './useKeyboardOpen.js';

/** True when the keyboard or a large font leaves so little height that decoration should go. */
export default function useTightSpace() {
  const { height, fontScale } = useWindowDimensions();
  return useKeyboardOpen() || height / fontScale < 480;
}
