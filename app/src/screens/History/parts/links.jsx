export { ListRow as LinkRow } from '../../../components';
export * from '../../../components/recordLinks';
