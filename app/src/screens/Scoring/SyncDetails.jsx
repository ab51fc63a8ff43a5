import { useNavigation } from '@react-navigation/native';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Box, Callout, Text } from '../../components';
import { useFeedback } from '../../context/Feedback.context';
import { describeFailure } from '../../helpers/failure.helper';
import { useEventText } from '../../hooks/useEventText';
import { Key, KeyRow } from '../../components/scoresheet/Key';

function RejectedEvents({ view, sheet }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { refused, game, log } = view;
  const describe = useEventText(game, log);
  const allKept = refused.every(({ refusal }) => refusal.kept);

  async function discard() {
    const title = t('scoring.sync.discardTitle');
    const message = t(allKept ? 'scoring.sync.kept' : 'scoring.sync.notKept');
    if (await confirm({ title, message, confirmLabel: t('scoring.sync.discard'), destructive: true })) {
      sheet.discardRefused();
    }
  }

  return (
    <>
      <Callout tone="danger">{t('scoring.sync.notCounted', { count: refused.length })}</Callout>
      {allKept && <Text color="muted">{t('scoring.sync.kept')}</Text>}
      <KeyRow>
        <Key label={t('scoring.sync.discard')} grow={1} onPress={discard} />
        <Key tone="attack" label={t('scoring.sync.resend')} grow={1} onPress={sheet.resendRefused} />
      </KeyRow>
      {refused.map(({ event, refusal }) => (
        <Box key={event.id}>
          <Text variant="label">{describe(event)}</Text>
          <Text variant="caption">{describeFailure(refusal)}</Text>
        </Box>
      ))}
    </>
  );
}

/** What the sync banner means, and what can be done about it. */
export function SyncDetails({ view, sheet, onReview, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pending, refused, unsaved, needsSignIn, behind, state } = view;

  function signIn() {
    onClose();
    navigation.navigate(SCREEN.SignIn);
  }

  return (
    <Box gap="m">
      {unsaved > 0 && <Callout tone="danger">{t('scoring.sync.unsavedHelp')}</Callout>}
      {behind && <Callout tone="warning">{t('scoring.sync.behindHelp')}</Callout>}
      {refused.length > 0 && <RejectedEvents view={view} sheet={sheet} />}
      {pending > 0 && unsaved === 0 && <Text>{t('scoring.sync.pendingHelp', { count: pending })}</Text>}
      {pending + refused.length === 0 && <Text>{t('scoring.sync.doneHelp')}</Text>}
      {state.needsReview && (
        <Key tone="warning" icon="call-split" label={t('scoring.review.open')} onPress={onReview} />
      )}
      {needsSignIn && <Key tone="attack" label={t('scoring.sync.signIn')} onPress={signIn} />}
      {pending > 0 && !needsSignIn && <Key icon="sync" label={t('scoring.sync.now')} onPress={sheet.flush} />}
    </Box>
  );
}
