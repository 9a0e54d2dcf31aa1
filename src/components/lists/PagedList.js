import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../../theme/index.js';
import Waiting from '../feedback/Waiting.js';

const idOf = row => row.id;
// Left on, the list would hide a new top row above the screen.
const TOP_FOLLOWS_DATA = { disabled: true };

function Gap() {
  return <View style={styles.gap} />;
}

/** Draws a `usePagedList`, from the top again whenever the list starts over. */
export default function PagedList({
  list,
  renderRow,
  header,
  empty,
  bottomSpace = GUTTER,
}) {
  const view = useRef(null);
  useEffect(() => {
    view.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list.starts]);

  return (
    <FlashList
      ref={view}
      data={list.error ? [] : list.rows}
      keyExtractor={idOf}
      renderItem={renderRow}
      onEndReached={list.loadMore}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={TOP_FOLLOWS_DATA}
      keyboardShouldPersistTaps="handled"
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header ?? <View style={styles.top} />}
      ListEmptyComponent={
        list.loading || list.error ? (
          <Waiting error={list.error} retry={list.restart} />
        ) : (
          empty
        )
      }
      contentContainerStyle={{
        paddingHorizontal: GUTTER,
        paddingBottom: bottomSpace,
      }}
    />
  );
}

const styles = StyleSheet.create({
  top: { height: GUTTER },
  gap: { height: 8 },
});
