/** Phone builds hold every route, and evaluate each one when it is first opened. */
export function getRoutes(): ReturnType<typeof require.context> {
  return require.context('./app', true, /\.tsx$/);
}
