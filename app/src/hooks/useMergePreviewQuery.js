import { useQuery } from '@tanstack/react-query';
import { cacheKey } from '../constants/cacheKeys.constants';
import { previewMerge } from '../services/curate.api';

/** Never kept: a preview is only worth showing while it is what the merge would do. */
export const useMergePreviewQuery = (pair) =>
  useQuery({
    queryKey: cacheKey('merge-preview', pair),
    queryFn: () => previewMerge(pair),
    gcTime: 0,
    meta: { persist: false },
  });
