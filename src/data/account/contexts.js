import {createContext} from 'react';

export const ServicesContext = createContext(null);
export const SessionStoreContext = createContext(null);
export const AccountContext = createContext(null);
export const EntitlementContext = createContext(null);
