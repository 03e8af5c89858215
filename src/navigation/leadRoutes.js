export const leadRoutes = {};
