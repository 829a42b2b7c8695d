export const dealerRoutes = [];
