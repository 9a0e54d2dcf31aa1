import { ActivityIndicator, StyleSheet } from 'react-native';
import { errorText, t } from '../../i18n/index.js';
import { colors } from '../../theme/index.js';
import EmptyState from './EmptyState.js';
import { TriangleAlertIcon } from '../display/icons.js';
import Pill from '../controls/Pill.js';

/** What shows while data is read, or instead of it when reading failed. */
export default function Waiting({ error, retry }) {
  if (!error) {
    return (
      <ActivityIndicator
        color={colors.slate}
        aria-label={t('common.loading')}
        style={styles.spinner}
      />
    );
  }
  return (
    <EmptyState
      icon={TriangleAlertIcon}
      title={t('common.readFailed')}
      text={errorText(error)}
    >
      <Pill title={t('common.retry')} onPress={retry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ spinner: { margin: 32 } });
