export { fanLabels as firstLabels } from '../locales/fans';
export const fetchLaterLabels = async () => (await import('../locales/members')).memberLabels;
