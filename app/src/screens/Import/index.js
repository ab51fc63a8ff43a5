export { default as ImportedTotalsScreen } from './ImportedTotalsScreen';
export { default as ImportResultScreen } from './ImportResultScreen';
export { default as ImportScreen } from './ImportScreen';
