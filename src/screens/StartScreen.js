import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import AppText from '../components/display/AppText.js';
import EmptyState from '../components/feedback/EmptyState.js';
import { DatabaseZapIcon } from '../components/display/icons.js';
import Pill from '../components/controls/Pill.js';
import useTask from '../components/forms/useTask.js';
import { t } from '../i18n/index.js';
import { reloadApp } from '../store/app/installation.js';
import { openApp, useOpenFailure } from '../store/app/workspace.js';
import { colors, layout, surfaces } from '../theme/index.js';

function Retry() {
  const dispatch = useDispatch();
  const task = useTask();
  return (
    <>
      <AppText kind="note" style={layout.centredText}>
        {t('start.untouched')}
      </AppText>
      <Pill
        title={t('common.retry')}
        busy={task.busy}
        onPress={() => task.run(() => reloadApp() || dispatch(openApp()))}
      />
    </>
  );
}

/** Shows while the database opens, and explains why if it cannot. */
export default function StartScreen() {
  const failure = useOpenFailure();
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      {failure ? (
        <View style={surfaces.recordCard}>
          <EmptyState
            icon={DatabaseZapIcon}
            title={t('start.failedTitle', { context: failure.code })}
            text={t([
              `start.${failure.code}`,
              `errors.${failure.code}`,
              'errors.databaseUnreadable',
            ])}
          >
            {failure.code !== 'needsHttps' && <Retry />}
          </EmptyState>
        </View>
      ) : (
        <ActivityIndicator
          size="large"
          color={colors.onDark}
          aria-label={t('common.loading')}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.navy },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 16,
    paddingVertical: 64,
  },
});
