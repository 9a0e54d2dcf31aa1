import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors } from '../../theme/index.js';
import AppText from '../display/AppText.js';
import Tap from '../controls/Tap.js';

const ACTION_WIDTH = 76;

/** A row that a swipe to the left opens on `actions`: `{ title, icon, tone, onPress }`. */
export default function SwipeRow({ id, actions, children }) {
  const swipeable = useRef(null);
  // The buttons exist only while they show, so screen readers and the Tab key skip them.
  const [swiped, setSwiped] = useState(null);
  const open = swiped === id;

  // The list reuses this view for other rows.
  useEffect(() => {
    if (swiped !== null && !open) {
      swipeable.current.reset();
      setSwiped(null);
    }
  }, [swiped, open]);

  const renderActions = () => (
    <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
      {open &&
        actions.map(({ title, icon: Icon, tone, onPress }) => (
          <Tap
            key={title}
            style={[styles.action, { backgroundColor: colors[tone] }]}
            onPress={() => {
              swipeable.current.close();
              onPress();
            }}
          >
            <Icon size={20} color={colors.onDark} />
            <AppText kind="caption" tone="onDark" inBar>
              {title}
            </AppText>
          </Tap>
        ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      enabled={actions.length > 0}
      overshootRight={false}
      dragOffsetFromRightEdge={20}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={() => setSwiped(id)}
      onSwipeableClose={() => setSwiped(null)}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    marginLeft: 4,
    borderRadius: 10,
  },
});
