export const dealsRoutes = [];
