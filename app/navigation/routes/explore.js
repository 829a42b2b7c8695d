export const exploreRoutes = [];
