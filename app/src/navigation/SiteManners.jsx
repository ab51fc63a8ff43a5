/** A phone has its own; see the web twin. */
export const SiteManners = () => null;
