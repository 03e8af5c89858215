export const closingRoutes = {};
