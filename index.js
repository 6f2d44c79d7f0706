import { registerRootComponent } from 'expo';
import { App } from './app/App';
import { createStores } from './context/stores';
import { createApi } from './utils/api';
import { startCrashReports } from './utils/crashReports';
import { device, SERVER_URL } from './utils/device';
import { watchForRelease } from './utils/releases';

startCrashReports();

const stores = createStores({
  device,
  connect: (session) => createApi({ serverUrl: SERVER_URL, ...session }),
});

watchForRelease(stores.feedback.offerRelease);
registerRootComponent(() => <App stores={stores} />);
