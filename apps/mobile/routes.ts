// The mode follows `asyncRoutes` in the app config: the built web version fetches a screen when it is first opened.
export const routes = require.context(
  './app',
  true,
  /\.tsx$/,
  process.env.EXPO_ROUTER_IMPORT_MODE as 'sync' | 'lazy',
);
