import {createContext} from 'react';

/** Whether the enclosing Screen shows its offline banner. A sheet is outside every Screen. */
export const IsOfflineBannerVisibleContext = createContext(false);
