const path = require('node:path');
const {mergeConfig} = require('@react-native/metro-config');
const express = require('express');
const appConfig = require('../../metro.config');

const FONT_DIRECTORIES = [
  path.join(appConfig.projectRoot, 'src/assets/fonts'),
  path.dirname(
    require.resolve('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
  ),
];

const WEB_RENDERER_MODULES = new Map([
  ['react-native', 'react-native-web'],
  [
    'react-native/Libraries/Image/AssetRegistry',
    'react-native-web/dist/cjs/modules/AssetRegistry',
  ],
]);

/** Selects react-native-web as the renderer. It replaces none of the app's modules. */
function resolveRequest(context, moduleName, platform) {
  return context.resolveRequest(
    {...context, preferNativePlatform: false},
    WEB_RENDERER_MODULES.get(moduleName) ?? moduleName,
    platform,
  );
}

/** Serves the fonts, and index.html for every page address so that deep links open. */
function enhanceMiddleware(metroMiddleware) {
  return express()
    .use(
      '/fonts',
      FONT_DIRECTORIES.map(directory => express.static(directory)),
    )
    .use((request, response, next) => {
      if (path.extname(request.path) === '' && request.method === 'GET') {
        response.sendFile('index.html', {root: __dirname});
      } else {
        metroMiddleware(request, response, next);
      }
    });
}

module.exports = mergeConfig(appConfig, {
  resolver: {platforms: ['web'], resolveRequest},
  server: {enhanceMiddleware},
  // React Native's start-up module needs a native runtime.
  serializer: {getModulesRunBeforeMainModule: () => []},
});
