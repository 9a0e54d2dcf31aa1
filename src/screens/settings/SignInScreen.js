import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import AppText from '../../components/display/AppText.js';
import { VERBATIM } from '../../components/forms/Field.js';
import FormField from '../../components/forms/FormField.js';
import {
  LockIcon,
  MailIcon,
  ScanBarcodeIcon,
  ServerIcon,
} from '../../components/display/icons.js';
import Message from '../../components/feedback/Message.js';
import { useOverlay } from '../../components/overlays/Overlays.js';
import Pill from '../../components/controls/Pill.js';
import TextButton from '../../components/controls/TextButton.js';
import useFieldsForm from '../../components/forms/useFieldsForm.js';
import { t } from '../../i18n/index.js';
import { CREDENTIAL_FIELDS } from '../../rules/credentials.js';
import {
  DEFAULT_SERVER_URL,
  signIn,
  useAccount,
} from '../../store/account/account.js';
import { colors, GUTTER, layout } from '../../theme/index.js';
import Page from '../common/Page.js';
import MergePanel from './MergePanel.js';
import PasswordField from './PasswordField.js';

export default function SignInScreen({ navigation, route }) {
  const { mode } = route.params;
  const otherMode = mode === 'signIn' ? 'signUp' : 'signIn';
  const dispatch = useDispatch();
  const open = useOverlay();
  const { bottom } = useSafeAreaInsets();
  // As it was when the screen opened: signing in changes it just before the screen closes.
  const [{ account, expired }] = useState(useAccount());
  const [triedMode, setTriedMode] = useState(mode);
  const form = useFieldsForm(CREDENTIAL_FIELDS, {
    email: account?.email ?? '',
    password: '',
    serverUrl: account?.serverUrl ?? DEFAULT_SERVER_URL,
  });

  const chooseMerge = async sides =>
    (await open(close => <MergePanel sides={sides} close={close} />, {
      dialog: true,
    })) ?? null;
  const submit = form.submit(async credentials => {
    setTriedMode(mode);
    if (
      (await dispatch(signIn({ mode, ...credentials }, chooseMerge))) &&
      navigation.isFocused()
    ) {
      navigation.goBack();
    }
  });
  const leavesAccount =
    account && form.watch('email').trim().toLowerCase() !== account.email;
  const shared = { form, boxStyle: styles.box, ...VERBATIM };

  return (
    <Page dark title={t(`account.${mode}`)}>
      <ScrollView
        style={styles.page}
        contentContainerStyle={{ paddingBottom: bottom }}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.top}>
          <ScanBarcodeIcon size={40} color={colors.onDark} />
          <AppText tone="onDark" style={layout.centredText}>
            {expired ? t('account.expiredText', account) : t('account.tagline')}
          </AppText>
        </View>
        <View style={styles.form}>
          <FormField
            {...shared}
            name="email"
            next="password"
            label={t('account.email')}
            icon={MailIcon}
            inputMode="email"
            autoComplete="email"
          />
          <PasswordField
            {...shared}
            name="password"
            label={t('account.password')}
            icon={LockIcon}
            isNew={mode === 'signUp'}
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
          <FormField
            {...shared}
            name="serverUrl"
            label={t('account.server')}
            icon={ServerIcon}
            inputMode="url"
            placeholder="https://"
          />
          {leavesAccount && (
            <AppText kind="note" tone="muted">
              {t('accountNotes.otherAccount', account)}
            </AppText>
          )}
          <Message text={triedMode === mode && form.failure} />
          <Pill
            title={t(`account.${mode}`)}
            busy={form.busy}
            onPress={submit}
          />
          <TextButton
            tone="link"
            title={t(`account.switchTo.${otherMode}`)}
            onPress={() => navigation.setParams({ mode: otherMode })}
          />
        </View>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.card },
  top: {
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 24,
    paddingBottom: 24,
    backgroundColor: colors.navy,
    borderBottomLeftRadius: 24,
    borderBottomRightRadius: 24,
  },
  form: { padding: 20, gap: GUTTER },
  box: { borderRadius: 20, minHeight: 50 },
});
