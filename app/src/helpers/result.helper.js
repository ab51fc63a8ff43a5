export { resultText } from '@ultimate-tracker/rules/gameText';
