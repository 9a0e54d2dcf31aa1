import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import {
  ClipboardListIcon,
  PackageIcon,
  SettingsIcon,
} from '../components/display/icons.js';
import { useOverlayShowing } from '../components/overlays/Overlays.js';
import { t } from '../i18n/index.js';
import CatalogueScreen from '../screens/catalogue/CatalogueScreen.js';
import InventoriesScreen from '../screens/inventories/InventoriesScreen.js';
import SettingsScreen from '../screens/settings/SettingsScreen.js';
import { useSavedState } from '../store/account/account.js';
import TabBar from './TabBar.js';

const Tab = createBottomTabNavigator();
const renderTabBar = props => <TabBar {...props} />;

/** After a 401, leads to sign-in once, and only from the tabs: never in the middle of a count. */
function useSignInWhenExpired(navigation) {
  const expired = useSavedState() === 'expired';
  const focused = useIsFocused();
  const covered = useOverlayShowing();
  const asked = useRef(false);
  useEffect(() => {
    if (!expired) {
      asked.current = false;
    } else if (focused && !covered && !asked.current) {
      asked.current = true;
      navigation.navigate('SignIn', { mode: 'signIn' });
    }
  }, [expired, focused, covered, navigation]);
}

export default function Tabs({ navigation }) {
  useSignInWhenExpired(navigation);
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen
        name="Catalogue"
        component={CatalogueScreen}
        options={{ title: t('tabs.catalogue'), tabBarIcon: PackageIcon }}
      />
      <Tab.Screen
        name="Inventories"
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
