/** A phone app is installed whole; see the web twin for what a page has to arrange. */
export function prepareHost() {}
