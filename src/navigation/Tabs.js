import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import {
  ClipboardListIcon,
  PackageIcon,
  SettingsIcon,
} from '../components/display/icons.js';
import { showToast } from '../components/feedback/toasts.js';
import { useOverlayShowing } from '../components/overlays/Overlays.js';
import { t } from '../i18n/index.js';
import OnlyCopyNotice from '../screens/browser/OnlyCopyNotice.js';
import CatalogueScreen from '../screens/catalogue/CatalogueScreen.js';
import InventoriesScreen from '../screens/inventories/InventoriesScreen.js';
import SettingsScreen from '../screens/settings/SettingsScreen.js';
import {
  useOwner,
  useSavedState,
  useWasDeleted,
} from '../store/account/account.js';
import TabBar from './TabBar.js';

const Tab = createBottomTabNavigator();
const renderTabBar = props => (
  <>
    <OnlyCopyNotice />
    <TabBar {...props} />
  </>
);

/** Acts once when something has happened, and only on the tabs: never in the middle of a count. */
function useOnceOnTabs(hasHappened, act) {
  const focused = useIsFocused();
  const covered = useOverlayShowing();
  const acted = useRef(false);
  useEffect(() => {
    if (!hasHappened) {
      acted.current = false;
    } else if (focused && !covered && !acted.current) {
      acted.current = true;
      act();
    }
  });
}

export default function Tabs({ navigation }) {
  const saved = useSavedState();
  useOnceOnTabs(saved === 'expired', () =>
    navigation.navigate('SignIn', { mode: 'signIn' }),
  );
  useOnceOnTabs(saved === 'gone', () =>
    navigation.navigate('Tabs', { screen: 'Settings' }),
  );
  useOnceOnTabs(useWasDeleted(), () =>
    showToast({ title: t('account.deleted') }),
  );
  // Another owner's lists start afresh, without the last one's search.
  const owner = useOwner() ?? undefined;
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Catalogue"
        navigationKey={owner}
        component={CatalogueScreen}
        options={{ title: t('tabs.catalogue'), tabBarIcon: PackageIcon }}
      />
      <Tab.Screen
        name="Inventories"
        navigationKey={owner}
        component={InventoriesScreen}
        options={{
          title: t('tabs.inventories'),
          tabBarIcon: ClipboardListIcon,
        }}
      />
      <Tab.Screen
        name="Settings"
        component={SettingsScreen}
        options={{ title: t('tabs.settings'), tabBarIcon: SettingsIcon }}
      />
    </Tab.Navigator>
  );
}
