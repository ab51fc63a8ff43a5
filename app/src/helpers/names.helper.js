export { initialsOf } from '@ultimate-tracker/rules/crests';
