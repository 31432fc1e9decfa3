import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { ServicesContext } from '@/hooks/useServices';
import { deviceServices, type AppServices } from '@/services/appServices';
import { commonStyles } from '@/styles/common';
import { ExpoRoot } from 'expo-router';
import { Fragment, useState } from 'react';
import { Platform, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DevToolbar } from './DevToolbar';
import { PreviewFrame } from './preview/PreviewFrame';
import { previewServices } from './preview/previewServices';
import { routeContext } from './routeContext';
import { STUB_URL } from './stubUrl';

const IS_BROWSER = Platform.OS === 'web';
const Frame = IS_BROWSER ? PreviewFrame : Fragment;
const services: AppServices = { ...(IS_BROWSER ? previewServices : deviceServices), proxyUrl: STUB_URL };

export function DevApp() {
  const [launchCount, setLaunchCount] = useState(0);
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <SafeAreaProvider>
      {/* The app's keyboard padding assumes that the app starts at the top of the screen. */}
      {!isKeyboardVisible && <DevToolbar onRelaunch={() => setLaunchCount(launchCount + 1)} />}
      <View style={commonStyles.fill}>
        <Frame>
          <ServicesContext value={services}>
            <ExpoRoot key={launchCount} context={routeContext} />
          </ServicesContext>
        </Frame>
      </View>
    </SafeAreaProvider>
  );
}
