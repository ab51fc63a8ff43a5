import { createContext, useContext } from 'react';

export const FeedbackContext = createContext(null);

/**
 * `notify(text, { action })` shows a snackbar, and returns a function that takes it away; `dismiss()` takes any.
 * `confirm(question)` resolves to the user's answer.
 */
export const useFeedback = () => useContext(FeedbackContext);
