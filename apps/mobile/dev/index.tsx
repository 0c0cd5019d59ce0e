// The entry point of a debug build. This import must be first.
import '../src/native/set-up-expo';
import type { ReactElement } from 'react';
import { AppRegistry, TurboModuleRegistry, type TurboModule } from 'react-native';
import { name as appName } from '../app.json';
import { App } from '../src/App';
import { createNativeDevice } from '../src/native/native-device';
import { createLocalMembershipService } from './local-membership-service';

interface SourceCodeModule extends TurboModule {
  getConstants(): { scriptURL: string };
}

const { scriptURL } =
  TurboModuleRegistry.getEnforcing<SourceCodeModule>('SourceCode').getConstants();
// Metro proxies /api, so any simulator or phone that loads the bundle also reaches the server.
const serverUrl = `${new URL(scriptURL).origin}/api`;

const device = createNativeDevice({
  crashReporter: { reportError: console.error },
  membershipService: createLocalMembershipService(),
});

function Root(): ReactElement {
  return <App device={device} serverUrl={serverUrl} />;
}

AppRegistry.registerComponent(appName, () => Root);
