/** A phone opens its launch URL once; the browser would reopen its address after a sign-out. */
export const addressBar = {
  erasePrivateData: () => window.history.replaceState(null, '', '/'),
};
