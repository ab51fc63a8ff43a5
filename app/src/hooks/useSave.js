import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useFeedback } from '../context/Feedback.context';
import { describeFailure } from '../helpers/failure.helper';

const EVERY_QUERY = [[]];

/** A write that refreshes what is on screen afterwards, and reports its own failure unless `quiet`. */
export function useSave(write, { invalidates = EVERY_QUERY, done, onSuccess, quiet } = {}) {
  const queryClient = useQueryClient();
  const { notify } = useFeedback();
  return useMutation({
    mutationFn: (input) => write(input),
    onSuccess(result, input) {
      for (const queryKey of invalidates) queryClient.invalidateQueries({ queryKey });
      if (done) notify(done);
      return onSuccess?.(result, input);
    },
    onError(error) {
      if (!quiet) notify(describeFailure(error));
    },
  });
}
