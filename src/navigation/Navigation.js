import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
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

export default function Navigation() {
  return (
    <NavigationContainer documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={OPTIONS}>
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
