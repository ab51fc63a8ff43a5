export function ScoreSyncProvider({ children }) {
  return children;
}
