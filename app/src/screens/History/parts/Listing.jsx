export { Footnote } from '../../../components/Footnote';
export * from '../../../components/Listing';
