// Extends the phone's Metro configuration with the browser preview.
const {mergeConfig} = require('@react-native/metro-config');
const phoneConfig = require('../metro.config');

const WEB_RENDERER_MODULES = {
  'react-native': 'react-native-web',
  'react-native/Libraries/Image/AssetRegistry': 'react-native-web/dist/modules/AssetRegistry',
};

module.exports = mergeConfig(phoneConfig, {
  resolver: {
    blockList: [/\/server\/\.venv\//, /\/build\/(e2e|screenshots)\//],
    platforms: ['ios', 'android', 'web'],
    resolveRequest(context, moduleName, platform) {
      if (platform !== 'web') {
        return context.resolveRequest(context, moduleName, platform);
      }
      const webContext = {
        ...context,
        preferNativePlatform: false,
        mainFields: ['browser', 'module', 'main'],
        unstable_conditionNames: ['browser', 'react-native'],
      };
      return context.resolveRequest(
        webContext,
        WEB_RENDERER_MODULES[moduleName] ?? moduleName,
        platform,
      );
    },
  },
});
