import { registerRootComponent } from 'expo';
import { App } from './app/App';
import { createStores } from './context/stores';
import { createApi } from './utils/api';
import { watchAppUpdates } from './utils/appUpdates';
import { startCrashReports } from './utils/crashReports';
import { device, SERVER_URL } from './utils/device';

startCrashReports();

const stores = createStores({
  device,
  createApi: (options) => createApi({ serverUrl: SERVER_URL, ...options }),
});

watchAppUpdates(stores.feedback.offerUpdate);
registerRootComponent(() => <App stores={stores} />);
