import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import BrandBand from '../../components/page/BrandBand.js';
import TitleBand from '../../components/page/TitleBand.js';
import {
  useKeyboardSpace,
  useTightSpace,
} from '../../components/page/keyboard.js';
import { t } from '../../i18n/index.js';
import { useSavedState } from '../../store/account/account.js';
import { colors } from '../../theme/index.js';

function SavedStateBand() {
  return <BrandBand state={t(`saved.${useSavedState()}`)} />;
}

/** Every screen's frame: the two-band header, and room for the keyboard. `dark` is the scanner's. */
export default function Page({ title, actions, isTab, dark, children }) {
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const tight = useTightSpace();
  const paddingBottom = useKeyboardSpace();
  return (
    <View style={[styles.page, dark && styles.dark, { paddingBottom }]}>
      <View style={[styles.header, { paddingTop: top }]}>
        {!tight && !dark && <SavedStateBand />}
        <TitleBand
          title={title}
          actions={actions}
          tone={dark ? 'navy' : 'slate'}
          onBack={isTab ? undefined : () => navigation.goBack()}
        />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  dark: { backgroundColor: colors.night },
  header: { backgroundColor: colors.navy },
});
