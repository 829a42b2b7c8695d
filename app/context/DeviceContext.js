import { createContext, use } from 'react';

export const DeviceContext = createContext(null);

/** Returns the device adapters that the entry point handed in. */
export function useDevice() {
  return use(DeviceContext);
}
