import { claimInput } from '@ultimate-tracker/rules/curation';
import { useTranslation } from 'react-i18next';
import { Callout, Loadable, Text } from '../../components';
import { FormPage, TextField } from '../../components/form';
import { useSession } from '../../context/Session.context';
import { useRequestForm } from '../../hooks/useRequestForm';
import { useSourceQuery } from '../../hooks/useSourceQuery';
import { claimProfile } from '../../services/curate.api';
import { playerSources } from '../../services/history.api';

export default function ClaimScreen({ route }) {
  const { t } = useTranslation();
  const { playerId } = route.params;
  const { user } = useSession();
  const player = useSourceQuery(playerSources(playerId).page);
  const form = useRequestForm({
    schema: claimInput,
    defaultValues: { playerId, note: '' },
    save: claimProfile,
    done: t('curate.claim.done'),
  });
  return (
    <FormPage title={t('curate.career.isThisYou')} form={form} submitLabel={t('curate.claim.ask')}>
      <Loadable query={player}>{({ name }) => <Text variant="title">{name}</Text>}</Loadable>
      <Callout>{t(user.playerId ? 'curate.claim.helpMerging' : 'curate.claim.help')}</Callout>
      <TextField
        form={form}
        name="note"
        label={t('curate.inbox.noteLabel')}
        hint={t('curate.claim.noteHint')}
      />
    </FormPage>
  );
}
