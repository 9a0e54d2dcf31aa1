import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/controls/IconButton.js';
import { GripVerticalIcon } from '../../components/display/icons.js';
import Toggle from '../../components/controls/Toggle.js';
import { t } from '../../i18n/index.js';
import { colors, GUTTER, layout, surfaces } from '../../theme/index.js';

const MOVES = { moveUp: -1, moveDown: 1, ArrowUp: -1, ArrowDown: 1 };
// On a phone the press also ends when the list's pan takes over, which needs a moment to show.
const HANDOVER_MS = 150;

/** One column: dragged by its handle, or moved by a screen reader's actions or the arrow keys. */
export default function ColumnRow({
  column,
  place,
  isLast,
  chosen,
  dragging,
  onDrag,
  onLetGo,
  onMove,
  onToggle,
}) {
  const [pressed, setPressed] = useState(false);
  useEffect(() => {
    if (dragging && !pressed) {
      const timer = setTimeout(onLetGo, HANDOVER_MS);
      return () => clearTimeout(timer);
    }
  }, [dragging, pressed, onLetGo]);

  function grab(event) {
    // Enter and the space bar press a button too, and cannot drag it.
    if (!event.key) {
      setPressed(true);
      onDrag();
    }
  }

  const name = t(`columns.${column}`);
  const move = command => MOVES[command] && onMove(place + MOVES[command]);
  const screenReader = {
    accessibilityActions: [place > 0 && 'moveUp', !isLast && 'moveDown']
      .filter(Boolean)
      .map(action => ({ name: action, label: t(`export.${action}`) })),
    onAccessibilityAction: event => move(event.nativeEvent.actionName),
  };
  return (
    <View
      style={[
        layout.row,
        styles.row,
        place === 0 && styles.first,
        isLast && styles.last,
        dragging && surfaces.raised,
      ]}
    >
      <IconButton
        icon={GripVerticalIcon}
        tone="muted"
        size={20}
        label={t('export.move', { name, place: place + 1 })}
        onPressIn={grab}
        onPressOut={() => setPressed(false)}
        onKeyDown={event => move(event.key)}
        delayPressIn={0}
        style={styles.handle}
        {...screenReader}
      />
      <Toggle
        label={name}
        kind={chosen ? 'strong' : 'body'}
        value={chosen}
        onChange={onToggle}
        style={layout.fill}
        {...screenReader}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Otherwise a browser takes a finger on the handle for a scroll, and cancels the drag.
  handle: { touchAction: 'none', alignSelf: 'stretch' },
  row: {
    paddingRight: GUTTER,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: 12,
    borderTopRightRadius: 12,
  },
  last: { borderBottomLeftRadius: 12, borderBottomRightRadius: 12 },
});
