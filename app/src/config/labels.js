import 'intl-pluralrules';

// A phone app is installed whole, so it has every label from the start.
export { labelFiles as firstLabels } from '../locales';
export const fetchLaterLabels = async () => ({});
