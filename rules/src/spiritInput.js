export { spiritSheetSchema } from './spirit.js';
