import { datesIn, venueDate } from '@ultimate-tracker/rules/dates';

export { datesIn, venueDate };

export const deviceTimeZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

export const today = () => venueDate(Date.now());
