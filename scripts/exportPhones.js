/** `npm run export:phones`: the iOS and Android bundles, which catch an import only the web takes. */
import { exportApp } from './expo.js';

exportApp('-p', 'ios', '-p', 'android', '--no-bytecode', '--output-dir', '.cache/phones');
