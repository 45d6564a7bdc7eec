// A browser fetches each screen's code when it is first opened.
export const routes = require.context('./app', true, /\.tsx$/, 'lazy');
