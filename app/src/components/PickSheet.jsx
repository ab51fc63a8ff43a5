import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { dotted } from '../helpers/figures.helper';
import { ListRow } from './ListRow';
import { Monogram } from './Monogram';
import { NameIndex } from './NameIndex';
import { Pills } from './Pills';
import { useDivisionName } from './recordLinks';
import { Sheet } from './Sheet';
import { TeamLogo } from './TeamLogo';

export function useTeamRow() {
  const divisionName = useDivisionName();
  return (team) => ({
    left: <TeamLogo team={team} size={36} />,
    title: team.name,
    subtitle: divisionName(team.division),
  });
}

export const playerRow = ({ name, teamName, season }) => ({
  left: <Monogram name={name} />,
  title: name,
  subtitle: dotted(teamName, season),
});

const idOf = (row) => row.id ?? row.playerId ?? row.teamId;

/** Picks from A–Z lists, each `{label, sourceFor}`. `describe(row)` gives a row's title, subtitle and left. */
export function PickSheet({ lists, describe, except, firstLetter, onPick, ...sheet }) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(0);
  const [place, setPlace] = useState({ letter: firstLetter });
  function showList(index) {
    setShown(index);
    setPlace({ letter: place.letter });
  }
  function pick(row) {
    sheet.onClose();
    onPick({ ...row, id: idOf(row) });
  }
  return (
    <Sheet visible tall {...sheet}>
      {lists.length > 1 && (
        <Pills
          label={sheet.title}
          options={lists.map(({ label }, value) => ({ value, label }))}
          value={shown}
          onChange={showList}
        />
      )}
      <NameIndex
        sourceFor={lists[shown].sourceFor}
        place={place}
        onPlace={setPlace}
        empty={{ compact: true, icon: 'format-list-bulleted', title: t('curate.nothingToPick') }}
        renderRow={(row) =>
          idOf(row) !== except && (
            <ListRow key={idOf(row)} {...describe(row)} chevron={false} onPress={() => pick(row)} />
          )
        }
      />
    </Sheet>
  );
}
