import { createContext } from 'react';

/** Holds `publicLink`, so that shared parts need not import the routes that import them. */
export const LinkContext = createContext(null);
