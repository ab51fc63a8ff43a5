/** The sync banner: its count, and under it the one thing that most needs the scorekeeper, if any. */
export function syncStatus(view, { isOnline, t }) {
  const { pending, refused, unsaved, needsSignIn, behind, state } = view;
  const count = pending > 0 ? t('scoring.sync.pending', { count: pending }) : t('scoring.sync.done');
  const status = (tone, icon, note) => ({ count, tone, icon, note });

  if (unsaved > 0) return status('danger', 'alert', t('scoring.sync.unsaved', { count: unsaved }));
  if (refused.length > 0)
    return status('danger', 'alert', t('scoring.sync.rejected', { count: refused.length }));
  if (needsSignIn) return status('warning', 'account-alert', t('scoring.sync.signIn'));
  if (state?.needsReview) return status('warning', 'call-split', t('enums.gameStatus.needsReview'));
  if (behind) return status('warning', 'cloud-download-outline', t('scoring.sync.behind'));
  if (!isOnline) return status('neutral', 'cloud-off-outline', t('scoring.sync.offline'));
  return status('neutral', pending > 0 ? 'cloud-upload-outline' : 'cloud-check-outline');
}
