// A phone app is installed and upgraded whole; see the web twin for what a page has to arrange.
export function prepareHost() {}
export function takeOverPage() {}
export function holdUpgrade() {}
