// Must be first.
import './src/native/set-up-expo';
import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import releaseConfig from './release-config.json';
import { App } from './src/App';
import { createCrashReporter } from './src/native/crash-reporter';
import { createNativeDevice } from './src/native/native-device';
import { parseReleaseConfig } from './src/native/release-config';

const { serverUrl, sentryDsn } = parseReleaseConfig(releaseConfig);
const device = createNativeDevice({
  crashReporter: createCrashReporter(sentryDsn),
  membershipService: null,
});

function Root() {
  return <App device={device} serverUrl={serverUrl} />;
}

AppRegistry.registerComponent(appName, () => Root);
