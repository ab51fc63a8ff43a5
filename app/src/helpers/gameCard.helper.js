export * from '@ultimate-tracker/rules/gameText';
