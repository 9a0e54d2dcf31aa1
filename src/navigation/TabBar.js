import { Platform, StyleSheet, View } from 'react-native';
import AppText from '../components/display/AppText.js';
import Tap from '../components/controls/Tap.js';
import { useKeyboardOpen } from '../components/page/keyboard.js';
import { colors } from '../theme/index.js';

/** The app's own bar, since the library's has a fixed height that cuts off a large font. */
export default function TabBar({ state, descriptors, navigation, insets }) {
  if (useKeyboardOpen()) {
    return null;
  }
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { title, tabBarIcon: Icon } = descriptors[route.key].options;
        const selected = index === state.index;
        const tone = selected ? 'navy' : 'muted';
        return (
          <Tap
            key={route.key}
            // iOS has no trait for a tab, and VoiceOver would read it as plain text.
            role={Platform.OS === 'ios' ? 'button' : 'tab'}
            label={title}
            aria-selected={selected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <Icon size={22} color={colors[tone]} />
            <AppText
              kind="caption"
              tone={tone}
              inBar
              numberOfLines={1}
              style={selected && styles.selected}
            >
              {title}
            </AppText>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 8 },
  selected: { fontWeight: '700' },
});
