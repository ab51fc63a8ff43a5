import { describeSource } from '@ultimate-tracker/rules/gameText';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { NOTICE_KINDS } from '../constants/notices.constants';
import { useFeedback } from '../context/Feedback.context';
import { useSession } from '../context/Session.context';
import { createLocalNotifier, noticesQuery } from '../services/notifier';

export function useNoticesQuery() {
  const { user, isSignedIn } = useSession();
  return useQuery({ ...noticesQuery(user?.id), enabled: isSignedIn });
}

/** Gives a notice its icon, its words and the way to the screen that deals with it. */
export function useNoticePresenter() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return useCallback(
    ({ kind, gameId, teamAName, teamBName, requestKind, count }) => {
      const { icon, title, screen } = NOTICE_KINDS[kind];
      return {
        icon,
        title: t(title),
        subject: requestKind
          ? t(`notices.requests.${requestKind}`, { count })
          : t('notices.matchup', {
              teamA: describeSource(teamAName, t),
              teamB: describeSource(teamBName, t),
            }),
        open: () => navigation.navigate(screen, { gameId }),
      };
    },
    [navigation, t],
  );
}

/** Raises new notices while the caller is in front, so that none covers the console or a form. */
export function useNoticeAlerts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { notify } = useFeedback();
  const present = useNoticePresenter();
  const { user, isSignedIn } = useSession();
  const userId = isSignedIn ? user.id : null;

  useFocusEffect(
    useCallback(() => {
      if (!userId) return undefined;
      let dismiss;
      const notifier = createLocalNotifier(queryClient, userId);
      notifier.onMessage((notices) => {
        const { title, subject, open } = present(notices[0]);
        const single = notices.length === 1;
        dismiss?.();
        dismiss = notify(single ? `${title}: ${subject}` : t('notices.several', { count: notices.length }), {
          waits: true,
          action: {
            label: t('notices.view'),
            onPress: single ? open : () => navigation.navigate(SCREEN.Notices),
          },
        });
      });
      const unregister = notifier.register();
      return () => {
        unregister();
        dismiss?.();
      };
    }, [navigation, notify, present, queryClient, t, userId]),
  );
}
