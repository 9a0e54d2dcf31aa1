import { useRef } from 'react';
import { Platform, ScrollView, StyleSheet, TextInput } from 'react-native';
import { GUTTER } from '../../theme/index.js';

/** Scroll view props that keep the focused field in sight as the keyboard takes its room. */
function useFieldInSight() {
  const ref = useRef(null);
  const offset = useRef(0);
  // Android and browsers do this themselves.
  if (Platform.OS !== 'ios') {
    return {};
  }
  return {
    ref,
    onScroll({ nativeEvent }) {
      offset.current = nativeEvent.contentOffset.y;
    },
    onLayout({ nativeEvent: { layout } }) {
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        ref.current.getInnerViewRef(),
        (left, top, width, height) => {
          const y = top + height + GUTTER - layout.height;
          if (y > offset.current) {
            ref.current.scrollTo({ y });
          }
        },
      );
    },
  };
}

/** Scrolling content. A tap on a button works while the keyboard is open. */
export default function ScrollBody({ contentStyle, children }) {
  return (
    <ScrollView
      {...useFieldInSight()}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { padding: GUTTER, gap: GUTTER } });
