import { cacheKeys } from '../constants/cacheKeys.constants';
import { manageApi } from '../services/manage.api';
import { useFreshQuery } from './useFreshQuery';

/** One of `manageApi`'s reads. Several hold emails, so none is stored on the device. */
export const useManageQuery = (read, ...ids) =>
  useFreshQuery({
    queryKey: cacheKeys.manage(read, ...ids),
    queryFn: () => manageApi[read](...ids),
    meta: { persist: false },
  });
