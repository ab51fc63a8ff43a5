import { indexFilters } from '../../http/nameIndex.js';

export const letterFilter = indexFilters.letter;
