import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import AppText from '../../components/display/AppText.js';
import Details from '../../components/display/Details.js';
import {
  PencilIcon,
  TrashIcon,
  TriangleAlertIcon,
} from '../../components/display/icons.js';
import Notice from '../../components/feedback/Notice.js';
import Stepper from '../../components/count/Stepper.js';
import SwipeRow from '../../components/lists/SwipeRow.js';
import Tap from '../../components/controls/Tap.js';
import { t } from '../../i18n/index.js';
import { unitPriceOf } from '../../rules/linePrice.js';
import { colors, layout, NAME_LINES, surfaces } from '../../theme/index.js';
import { nameOf } from '../../utils/describe.js';
import { formatMoney } from '../../utils/format.js';
import ConflictNotice from '../conflicts/ConflictNotice.js';
import { describeLineTotal, priceNotice } from './lineFacts.js';

/** With less room than this beside it, the stepper goes below the name. */
const LEAST_NAME_WIDTH = 110;

function Warning({ text }) {
  return (
    <View style={[layout.row, styles.warning]}>
      <TriangleAlertIcon size={13} color={colors.warning} />
      <AppText kind="caption" tone="warning" style={layout.fill}>
        {text}
      </AppText>
    </View>
  );
}

/** `actions` is a `useRowActions`. */
function CountRow({ inventoryId, row, money, locked, actions }) {
  const { fontScale } = useWindowDimensions();
  const name = nameOf(row);
  const price = unitPriceOf(row);
  const edit = {
    title: t('common.edit'),
    icon: PencilIcon,
    tone: 'navy',
    onPress: () => actions.edit(row),
  };
  const remove = {
    title: t('count.remove'),
    icon: TrashIcon,
    tone: 'danger',
    onPress: () => actions.remove(row),
  };

  return (
    <SwipeRow
      id={row.id}
      actions={locked || row.quantity === null ? [] : [edit, remove]}
    >
      <View style={styles.card}>
        <View style={[layout.row, styles.main]}>
          <Tap
            onPress={edit.onPress}
            style={[styles.words, { flexBasis: LEAST_NAME_WIDTH * fontScale }]}
          >
            <AppText kind="strong" numberOfLines={NAME_LINES}>
              {name}
            </AppText>
            <Details parts={[row.sku ?? row.barcode]} />
            <Details
              parts={[
                price !== null && formatMoney(price, money),
                describeLineTotal(row, money),
              ]}
            />
            {price === null && <Warning text={t('count.noPrice')} />}
            {Boolean(row.itemDeleted) && (
              <Warning text={t('count.itemDeleted')} />
            )}
          </Tap>
          <Stepper
            name={name}
            quantity={row.quantity}
            locked={locked}
            onAdd={difference => actions.add(row, difference)}
            onEdit={edit.onPress}
          />
        </View>
        {Boolean(row.repriced) && !locked && (
          <Notice {...priceNotice(inventoryId, row, money, actions.perform)} />
        )}
        <ConflictNotice
          inventoryId={inventoryId}
          row={row}
          locked={locked}
          perform={actions.perform}
        />
      </View>
    </SwipeRow>
  );
}

export default memo(CountRow);

const styles = StyleSheet.create({
  card: { ...surfaces.lineCard, padding: 8, gap: 6 },
  main: { flexWrap: 'wrap', gap: 6 },
  words: { flexGrow: 1, flexShrink: 1, minWidth: 0, gap: 3, paddingLeft: 4 },
  warning: { gap: 4 },
});
