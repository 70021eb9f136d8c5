import { createContext, useContext } from 'react';

export const DeviceContext = createContext(null);

/**
 * Returns the adapters that the entry point passed to `createApp`.
 *
 * @returns {ReturnType<typeof import('../../device').createDevice>}
 */
export const useDevice = () => useContext(DeviceContext);
