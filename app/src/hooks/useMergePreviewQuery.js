import { useQuery } from '@tanstack/react-query';
import { cacheKeys } from '../constants/cacheKeys.constants';
import { previewMerge, previewSplit } from '../services/curate.api';

// Never kept: a preview is only worth showing while it is what would happen.
const UNKEPT = { gcTime: 0, meta: { persist: false } };

export const useMergePreviewQuery = (pair) =>
  useQuery({ queryKey: cacheKeys.mergePreview(pair), queryFn: () => previewMerge(pair), ...UNKEPT });

export const useSplitPreviewQuery = (split) =>
  useQuery({ queryKey: cacheKeys.splitPreview(split), queryFn: () => previewSplit(split), ...UNKEPT });
