/** Home's flag starts on an account's country when that is first learnt, unless this device has chosen one. */
const flagAfter = (session, user) =>
  session.country ?? (session.user?.country ? null : (user.country ?? null));

/** The state is null until restored. `language` null follows the phone; `country` null shows all. */
export function sessionReducer(session, action) {
  switch (action.type) {
    case 'restored':
      return action.session;
    case 'signedIn':
      return {
        ...session,
        token: action.token,
        user: action.user,
        country: flagAfter(session, action.user),
        language: session.language ?? action.user.locale?.split('-')[0] ?? null,
      };
    case 'userChanged':
      // A reply that was in flight during sign-out must not bring the user back.
      if (session.user?.id !== action.user.id) return session;
      return { ...session, user: action.user, country: flagAfter(session, action.user) };
    case 'tokenExpired':
      return { ...session, token: null };
    case 'signedOut':
      return { ...session, token: null, user: null };
    case 'preferred':
      return { ...session, ...action.preferences };
    default:
      throw new Error(`Unknown session action: ${action.type}`);
  }
}
