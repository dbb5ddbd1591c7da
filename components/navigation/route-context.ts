/** In a module of its own, because `require.context` exists only under Metro. */
export const routeContext = require.context('../../app', true, /\.tsx$/)
