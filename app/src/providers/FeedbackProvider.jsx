import { useMemo, useState } from 'react';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Toast } from '../components/Toast';
import { FeedbackContext } from '../context/Feedback.context';

let toastCount = 0;

export function FeedbackProvider({ children }) {
  const [toasts, setToasts] = useState([]);
  const [toast] = toasts;
  const [question, setQuestion] = useState(null);

  const feedback = useMemo(
    () => ({
      /** An answer to what the user did shows at once. News that `waits` lets them read that answer first. */
      notify(text, { action, waits } = {}) {
        const id = ++toastCount;
        const remove = () => setToasts((queued) => queued.filter((each) => each.id !== id));
        setToasts((queued) => [...(waits ? queued : []), { id, text, action, remove }]);
        return remove;
      },
      dismiss: () => setToasts([]),
      confirm: (asked) => new Promise((resolve) => setQuestion({ ...asked, resolve })),
    }),
    [],
  );

  function answer(confirmed) {
    question.resolve(confirmed);
    setQuestion(null);
  }

  return (
    <FeedbackContext value={feedback}>
      {children}
      {question && <ConfirmDialog {...question} onAnswer={answer} />}
      {toast && <Toast key={toast.id} text={toast.text} action={toast.action} onDismiss={toast.remove} />}
    </FeedbackContext>
  );
}
