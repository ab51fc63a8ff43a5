import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { opponentOf } from '@ultimate-tracker/rules/play';
import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { MAX_SPIRIT_MARK, SPIRIT_CATEGORIES, spiritTotal } from '@ultimate-tracker/rules/spirit';
import { spiritSheetSchema } from '@ultimate-tracker/rules/spiritInput';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Box, Callout, Card, EmptyView, Page, Text } from '../../components';
import { ChoiceField, SubmitButton, TextField, useSchemaForm } from '../../components/form';
import { cacheKeys } from '../../constants/cacheKeys.constants';
import { useSession } from '../../context/Session.context';
import { teamOf } from '../../helpers/sides.helper';
import { useFreshQuery } from '../../hooks/useFreshQuery';
import { useGoBack } from '../../hooks/useGoBack';
import { spiritRead } from '../../hooks/useSpiritQuery';
import { scoringApi } from '../../services/scoring.api';
import { spiritApi } from '../../services/spirit.api';
import { PageOnceLoaded } from '../../components/tournament/PageOnceLoaded';
import { BEST_TOTAL, RateButtons } from '../../components/SpiritCard';

const MARKS = Array.from({ length: MAX_SPIRIT_MARK + 1 }, (_, mark) => ({
  value: mark,
  label: String(mark),
}));

function SheetForm({ game, fromTeamId, sent }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const form = useSchemaForm({
    schema: spiritSheetSchema,
    defaultValues: { ...sent, fromTeamId, comment: sent?.comment ?? '' },
    save: (sheet) => spiritApi.submit(game.id, sheet),
    done: t('spirit.sent'),
    onSaved: goBack,
  });
  const total = spiritTotal(useWatch({ control: form.control }));

  return (
    <Page
      title={t('spirit.rate', teamOf(game, opponentOf(game, fromTeamId)))}
      subtitle={t('spirit.onBehalfOf', teamOf(game, fromTeamId))}
      footer={
        <Box flexDirection="row" alignItems="flex-end" gap="l">
          <Box aria-live="polite">
            <Text variant="overline">{t('spirit.total')}</Text>
            <Text variant="title" tabular>{`${Number.isNaN(total) ? '–' : total} / ${BEST_TOTAL}`}</Text>
          </Box>
          <Box flex={1}>
            <SubmitButton form={form} label={t(sent ? 'spirit.update' : 'spirit.submit')} />
          </Box>
        </Box>
      }
    >
      <Callout>{t('spirit.scale')}</Callout>
      {SPIRIT_CATEGORIES.map((name) => (
        <Card key={name} py="m">
          <ChoiceField
            form={form}
            name={name}
            label={t(`spirit.category.${name}.long`)}
            hint={t(`spirit.category.${name}.hint`)}
            options={MARKS}
          />
        </Card>
      ))}
      {sent?.commentHidden ? (
        <Callout icon="lock-outline">{t('spirit.commentHidden')}</Callout>
      ) : (
        <TextField
          form={form}
          name="comment"
          label={t('spirit.comment')}
          hint={t('spirit.commentHint')}
          multiline
        />
      )}
    </Page>
  );
}

function whyClosed({ open, closesAt }) {
  if (open) return 'notYours';
  return closesAt ? 'closed' : 'notFinal';
}

function SpiritSheet({ game, spirit, wantedTeamId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { canSubmitFor, scores } = spirit;
  // Once open, the form stays: if the window closes meanwhile, its save says so and keeps the comment.
  const [fromTeamId, setFromTeamId] = useState(
    canSubmitFor.length === 1 && !wantedTeamId
      ? canSubmitFor[0]
      : canSubmitFor.find((id) => id === wantedTeamId),
  );
  if (fromTeamId) {
    return (
      <SheetForm
        game={game}
        fromTeamId={fromTeamId}
        sent={scores.find((sheet) => sheet.fromTeamId === fromTeamId)}
      />
    );
  }

  const seeGame = {
    label: t('spirit.seeGame'),
    onPress: () => navigation.popTo(SCREEN.Game, { gameId: game.id }),
  };
  return (
    <Page title={t('spirit.title')}>
      {canSubmitFor.length > 0 ? (
        <>
          <Text color="muted">{t('spirit.chooseTeam')}</Text>
          <RateButtons game={game} spirit={spirit} onChoose={setFromTeamId} />
        </>
      ) : (
        <EmptyView
          icon="handshake-outline"
          title={t('spirit.unavailable.title')}
          message={t(`spirit.unavailable.${whyClosed(spirit)}`)}
          action={seeGame}
        />
      )}
    </Page>
  );
}

export default function SpiritFormScreen({ route }) {
  const { t } = useTranslation();
  const { user } = useSession();
  const { gameId, fromTeamId } = route.params;
  const gameQuery = useQuery({
    queryKey: cacheKeys.game(gameId),
    queryFn: () => scoringApi.getGame(gameId),
  });
  const spiritQuery = useFreshQuery(spiritRead(gameId, user.id));
  return (
    <PageOnceLoaded title={t('spirit.title')} queries={[gameQuery, spiritQuery]}>
      {(game, spirit) => <SpiritSheet game={game} spirit={spirit} wantedTeamId={fromTeamId} />}
    </PageOnceLoaded>
  );
}
