import { useQuery } from '@tanstack/react-query';
import { cacheKey } from '../constants/cacheKeys.constants';
import { previewMerge, previewSplit } from '../services/curate.api';

// Never kept: a preview is only worth showing while it is what would happen.
const UNKEPT = { gcTime: 0, meta: { persist: false } };

export const useMergePreviewQuery = (pair) =>
  useQuery({ queryKey: cacheKey('merge-preview', pair), queryFn: () => previewMerge(pair), ...UNKEPT });

export const useSplitPreviewQuery = (split) =>
  useQuery({ queryKey: cacheKey('split-preview', split), queryFn: () => previewSplit(split), ...UNKEPT });
