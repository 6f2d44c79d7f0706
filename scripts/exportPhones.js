/** `npm run export:phones`: exports the iOS and Android bundles, which fails on web-only imports. */
import { exportApp } from './expo.js';

exportApp('-p', 'ios', '-p', 'android', '--no-bytecode', '--output-dir', '.cache/phones');
