import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useLayoutEffect, useMemo, useReducer, useRef } from 'react';
import { i18next, LANGUAGES, phoneLanguage } from '../config/i18n';
import { cacheKeys } from '../constants/cacheKeys.constants';
import { SessionContext } from '../context/Session.context';
import { sessionReducer } from '../reducers/session.reducer';
import { authorizeWith } from '../services/http';
import { forgetReplies } from '../services/replyCache';
import { fetchMe, revokeToken } from '../services/session.api';
import { restoreSession, storeSessionChanges } from '../services/session.storage';

function useSessionActions(dispatch, userId) {
  const queryClient = useQueryClient();
  return useMemo(() => {
    const authorize = (token) => authorizeWith(token, () => dispatch({ type: 'tokenExpired' }));

    function endSession() {
      authorize(null);
      dispatch({ type: 'signedOut' });
      return forgetReplies(queryClient);
    }

    return {
      endSession,
      signIn({ token, user }) {
        authorize(token);
        dispatch({ type: 'signedIn', token, user });
        if (userId && userId !== user.id) forgetReplies(queryClient);
        else queryClient.invalidateQueries();
      },
      signOut() {
        // Signing out must work with no signal; the token then just expires on the server.
        revokeToken().catch(() => {});
        return endSession();
      },
      setUser: (user) => dispatch({ type: 'userChanged', user }),
      setPreferences: (preferences) => dispatch({ type: 'preferred', preferences }),
    };
  }, [dispatch, queryClient, userId]);
}

export function SessionProvider({ children }) {
  const [session, dispatch] = useReducer(sessionReducer, null);
  const { token, user, language } = session ?? {};
  const actions = useSessionActions(dispatch, user?.id);

  useEffect(() => {
    restoreSession().then((restored) => dispatch({ type: 'restored', session: restored }));
  }, []);

  // Layout effects run before any screen's first request or first paint.
  useLayoutEffect(() => authorizeWith(token, () => dispatch({ type: 'tokenExpired' })), [token]);
  useLayoutEffect(() => {
    i18next.changeLanguage(LANGUAGES.includes(language) ? language : phoneLanguage());
  }, [language]);

  const stored = useRef(null);
  useEffect(() => {
    if (stored.current) storeSessionChanges(stored.current, session);
    stored.current = session;
  }, [session]);

  const { data: freshUser } = useQuery({
    queryKey: cacheKeys.me(user?.id),
    queryFn: fetchMe,
    enabled: Boolean(token),
    meta: { persist: false },
  });
  useEffect(() => {
    if (freshUser) dispatch({ type: 'userChanged', user: freshUser });
  }, [freshUser]);

  const value = useMemo(
    () => ({ ...session, ...actions, isSignedIn: Boolean(session?.token) }),
    [session, actions],
  );
  return session && <SessionContext value={value}>{children}</SessionContext>;
}
