import { useMemo, useState } from 'react';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Toast } from '../components/Toast';
import { FeedbackContext } from '../context/Feedback.context';

let toastCount = 0;

export function FeedbackProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [question, setQuestion] = useState(null);

  const feedback = useMemo(
    () => ({
      notify(text, { action } = {}) {
        const id = ++toastCount;
        setToast({ id, text, action });
        return () => setToast((shown) => (shown?.id === id ? null : shown));
      },
      dismiss: () => setToast(null),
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
      {toast && (
        <Toast key={toast.id} text={toast.text} action={toast.action} onDismiss={() => setToast(null)} />
      )}
    </FeedbackContext>
  );
}
