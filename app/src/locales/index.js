import { fanLabels } from './fans';
import { memberLabels } from './members';

export const labelFiles = Object.fromEntries(
  Object.entries(fanLabels).map(([language, files]) => [language, [...files, ...memberLabels[language]]]),
);
