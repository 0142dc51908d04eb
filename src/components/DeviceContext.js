import {createContext} from 'react';

/** What shared components need from the device: `{isOffline, DateTimeInput}`. App provides it. */
export const DeviceContext = createContext({isOffline: false});
