import { createContext, useContext } from 'react';

/** `{report, choices, dispatch, fixRow(source), pointName(name)}`, for every part of a preview. */
export const ReviewContext = createContext(null);
export const useReview = () => useContext(ReviewContext);

export const rowKeyOf = ({ table, row }) => `${table}:${row}`;
