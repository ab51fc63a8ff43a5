import { createContext } from 'react';

/** Whether what is drawn here has a laptop's whole width. A page says so, and its columns and sheets unsay it. */
export const WideContext = createContext(false);
