/** A Jest transformer that compiles app/globals.css to native styles, as NativeWind does in Metro. */
const { execFileSync } = require('node:child_process');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

module.exports = {
  // The output depends on the class names in every component, so it is cached for one run only.
  getCacheKey: (source, filePath, { transformerConfig: { platform } }) =>
    platform + process.env.JEST_RUN_ID,

  process(source, filePath, { transformerConfig: { platform } }) {
    const css = execFileSync(
      process.execPath,
      [require.resolve('tailwindcss/lib/cli'), '--input', filePath, '--no-autoprefixer'],
      { env: { ...process.env, NATIVEWIND_OS: platform }, stdio: 'pipe' },
    );
    const styles = JSON.stringify(cssToReactNativeRuntime(css, { inlineRem: 16 }));
    // NativeWind does not register React Native's components by itself when NODE_ENV is 'test'.
    const code = `
      require('react-native-css-interop/dist/runtime/components');
      require('nativewind').StyleSheet.registerCompiled(${styles});`;
    return { code };
  },
};
