export const sellRoutes = [];
