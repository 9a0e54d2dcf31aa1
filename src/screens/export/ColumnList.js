import { useRef } from 'react';
import { Platform, StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import {
  chosenColumns,
  moveColumn,
  toggleColumn,
} from '../../rules/exportPreset.js';
import { GUTTER, TARGET } from '../../theme/index.js';
import ColumnRow from './ColumnRow.js';
import useDragReset from './useDragReset.js';

// On a handle the drag starts before a scroll can. Elsewhere a swipe scrolls.
const HANDLES = { left: -GUTTER, width: TARGET };
const DRAG_AFTER = 4;

/**
 * The columns, to switch and reorder. Its parent does the scrolling: in a browser
 * the library measures its rows wrongly once it has scrolled itself.
 */
export default function ColumnList({ preset, onChange }) {
  const { listKey, watch, reset, resetUnlessMoving } = useDragReset();
  const list = useRef(null);
  const chosen = chosenColumns(preset);

  function drop({ data: order }) {
    onChange({ ...preset, order });
    reset();
  }

  const renderColumn = ({ item: column, drag, isActive }) => {
    const place = preset.order.indexOf(column);
    return (
      <ColumnRow
        column={column}
        place={place}
        isLast={place === preset.order.length - 1}
        chosen={chosen.includes(column)}
        dragging={isActive}
        onDrag={drag}
        onLetGo={resetUnlessMoving}
        onMove={to => onChange(moveColumn(preset, place, to))}
        onToggle={() => onChange(toggleColumn(preset, column))}
      />
    );
  };

  return (
    <DraggableFlatList
      key={listKey}
      ref={list}
      onAnimValInit={watch}
      data={preset.order}
      keyExtractor={column => column}
      renderItem={renderColumn}
      // Only rows known to be in view make way, and a new list may not have worked that out yet.
      onDragBegin={() => list.current.recordInteraction()}
      onDragEnd={drop}
      dragHitSlop={HANDLES}
      activationDistance={DRAG_AFTER}
      // A browser passes a swipe on to the parent only from a list that may scroll.
      scrollEnabled={Platform.OS === 'web'}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: GUTTER },
});
