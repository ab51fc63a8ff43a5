import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { useTranslation } from 'react-i18next';
import { Button, Card, NameLink, Text } from '../../../components';
import { editionName } from '../../../helpers/figures.helper';
import { describeRequest } from '../../../helpers/requests.helper';
import { useFeedback } from '../../../context/Feedback.context';
import { useSave } from '../../../hooks/useSave';
import { answerRequest } from '../../../services/curate.api';
import { Choices } from './Choices';
import { MergeSide } from './MergeSide';

/** The records that the answer turns on. */
function Subjects({ request }) {
  const { kind, recordKind = 'player', subject, tournament } = request;
  if (kind === 'entry') {
    return (
      <Text>
        <NameLink to={SCREEN.Tournament} params={{ tournamentId: tournament.id }}>
          {editionName({ tournamentName: tournament.name, startDate: tournament.startDate })}
        </NameLink>
      </Text>
    );
  }
  const sides = { claim: [subject, request.ownProfile], merge: [request.keep, request.merge] }[kind] ?? [];
  return sides.filter(Boolean).map((side, index) => <MergeSide key={index} kind={recordKind} side={side} />);
}

export function RequestCard({ box, request }) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const { kind, id, note } = request;
  const { title, effect } = describeRequest(request, t);
  const accept = useSave(() => answerRequest({ kind, id, accept: true }), {
    done: t('curate.inbox.accepted'),
  });
  const decline = useSave(() => answerRequest({ kind, id, accept: false }));
  async function agree() {
    // Nobody can take a profile back from its player.
    const question = { title, message: effect, confirmLabel: t('curate.accept') };
    if (kind !== 'claim' || (await confirm(question))) accept.mutate();
  }
  return (
    <Card gap="m" testID="request">
      <Text variant="overline">{t(`curate.inbox.kinds.${kind}.name`)}</Text>
      <Text weight="semibold">{title}</Text>
      <Subjects request={request} />
      {note ? <Text>{t('curate.inbox.note', { note })}</Text> : null}
      <Text variant="caption">{effect}</Text>
      <Choices>
        {box !== 'declined' && (
          <Button kind="quiet" compact loading={decline.isPending} onPress={() => decline.mutate()}>
            {t(box === 'sent' ? 'curate.affiliations.end.theirs' : 'curate.affiliations.end.ours')}
          </Button>
        )}
        {box !== 'sent' && (
          <Button compact loading={accept.isPending} onPress={agree}>
            {t('curate.accept')}
          </Button>
        )}
      </Choices>
    </Card>
  );
}
