/** The sync banner: a headline, and under it the one thing that most needs the scorekeeper, if any. */
export function syncStatus(view, { isOnline, t }) {
  const { pending, refused, unsaved, needsSignIn, behind, sharesGame, state } = view;
  const count = pending > 0 ? t('scoring.sync.pending', { count: pending }) : t('scoring.sync.done');
  const calm = (icon, note) => ({ tone: 'neutral', icon, headline: count, note });
  // "All synced" would be false comfort above a problem.
  const problem = (tone, icon, text) =>
    pending > 0
      ? { tone, icon, headline: count, note: text }
      : { tone, icon, headline: text, note: t('scoring.sync.details') };

  if (unsaved > 0) return problem('danger', 'alert', t('scoring.sync.unsaved', { count: unsaved }));
  if (refused.length > 0)
    return problem('danger', 'alert', t('scoring.sync.rejected', { count: refused.length }));
  if (needsSignIn) return problem('warning', 'account-alert', t('scoring.sync.signIn'));
  if (state.needsReview) return problem('warning', 'call-split', t('enums.gameStatus.needsReview'));
  if (behind) return problem('warning', 'cloud-download-outline', t('scoring.sync.behind'));
  if (!isOnline) return calm('cloud-off-outline', t('scoring.sync.offline'));
  if (sharesGame) return calm('cellphone-link', t('scoring.sync.otherPhone'));
  return calm(pending > 0 ? 'cloud-upload-outline' : 'cloud-check-outline');
}
