// Matches `asyncRoutes` in the app config: the built web version fetches a screen when it is first opened.
export const routes =
  process.env.NODE_ENV === 'production'
    ? require.context('./app', true, /\.tsx$/, 'lazy')
    : require.context('./app', true, /\.tsx$/);
