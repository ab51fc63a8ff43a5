import { i18next } from '../config/i18n';

export const describeFailure = (error) => i18next.t([`errors.${error?.code}`, 'errors.unknown']);
