import { useFeedback } from '../context/Feedback.context';
import { useSave } from './useSave';

/** A write that first asks `question`, which is what `confirm` takes. */
export function useConfirmedSave(write, question, options) {
  const { confirm } = useFeedback();
  const { mutate, isPending } = useSave(write, options);
  async function onPress() {
    if (await confirm({ destructive: true, ...question })) mutate();
  }
  return { onPress, loading: isPending };
}
