import {
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import {
  useOpenPanel,
  useOverlayShowing,
} from '../components/overlays/Overlays.js';
import { useBackButton } from '../device/backButton';
import CatalogueScannerScreen from '../screens/catalogue/CatalogueScannerScreen.js';
import FieldScannerScreen from '../screens/catalogue/FieldScannerScreen.js';
import ItemDetailScreen from '../screens/catalogue/ItemDetailScreen.js';
import ItemFormScreen from '../screens/catalogue/ItemFormScreen.js';
import ConflictsScreen from '../screens/conflicts/ConflictsScreen.js';
import CountScannerScreen from '../screens/count/CountScannerScreen.js';
import CountScreen from '../screens/count/CountScreen.js';
import HistoryScreen from '../screens/count/HistoryScreen.js';
import DifferencesScreen from '../screens/differences/DifferencesScreen.js';
import ExportScreen from '../screens/export/ExportScreen.js';
import ImportScreen from '../screens/import/ImportScreen.js';
import SignInScreen from '../screens/settings/SignInScreen.js';
import SyncLogScreen from '../screens/settings/SyncLogScreen.js';
import UnnamedScreen from '../screens/unnamed/UnnamedScreen.js';
import Tabs from './Tabs.js';

const Stack = createNativeStackNavigator();

const SCREENS = {
  Tabs,
  ItemDetail: ItemDetailScreen,
  ItemForm: ItemFormScreen,
  CatalogueScanner: CatalogueScannerScreen,
  FieldScanner: FieldScannerScreen,
  Import: ImportScreen,
  Count: CountScreen,
  CountScanner: CountScannerScreen,
  History: HistoryScreen,
  Conflicts: ConflictsScreen,
  Unnamed: UnnamedScreen,
  Differences: DifferencesScreen,
  Export: ExportScreen,
  SignIn: SignInScreen,
  SyncLog: SyncLogScreen,
};

// iOS 26 goes back on a swipe anywhere, which would fight the swipe that closes a count line.
const OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** Apart, so that a panel which opens does not draw the navigator again. */
function BackButton({ navigation, screens }) {
  const panel = useOpenPanel();
  const hasPanel = useOverlayShowing();
  useBackButton(screens + Number(hasPanel), () =>
    hasPanel ? panel.current?.cancel() : navigation.goBack(),
  );
  return null;
}

export default function Navigation() {
  const navigation = useNavigationContainerRef();
  const [screens, setScreens] = useState(0);
  return (
    <NavigationContainer
      ref={navigation}
      documentTitle={{ enabled: false }}
      onStateChange={state => setScreens(state.index)}
    >
      <BackButton navigation={navigation} screens={screens} />
      <Stack.Navigator screenOptions={OPTIONS}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
