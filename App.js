import { useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { Overlays } from './src/components/overlays/Overlays.js';
import { completeInstallation } from './src/device/installation';
import { declareLanguage } from './src/device/locale';
import { appLanguage } from './src/i18n/index.js';
import Navigation from './src/navigation/Navigation.js';
import StartScreen from './src/screens/StartScreen.js';
import { createAppStore } from './src/store/app/createAppStore.js';
import { closeApp, openApp, useIsOpen } from './src/store/app/workspace.js';

function Content() {
  const isOpen = useIsOpen();
  useEffect(() => {
    // Not earlier, so that its downloads do not hold up the first screen.
    if (isOpen) {
      completeInstallation();
    }
  }, [isOpen]);

  return isOpen ? (
    <Overlays>
      <Navigation />
    </Overlays>
  ) : (
    <StartScreen />
  );
}

export default function App() {
  const [store] = useState(createAppStore);
  useEffect(() => {
    declareLanguage(appLanguage());
    store.dispatch(openApp());
    return () => {
      store.dispatch(closeApp());
    };
  }, [store]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar barStyle="light-content" />
        <Provider store={store}>
          <Content />
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
