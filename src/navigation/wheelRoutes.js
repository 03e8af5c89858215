export const wheelRoutes = {};
