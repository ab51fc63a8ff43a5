import * as SCREEN from '@ultimate-tracker/rules/screenNames';
import { BracketTrees } from '../../components/tournament/BracketTrees';
import { DivisionPart } from './DivisionPart';

const linkToGame = ({ gameId }) => ({ to: SCREEN.Game, params: { gameId } });

export function BracketTab({ tournament, division }) {
  return (
    <DivisionPart tournament={tournament} division={division} part="bracket">
      {(slots) => <BracketTrees slots={slots} timeZone={tournament.timeZone} actionOf={linkToGame} />}
    </DivisionPart>
  );
}
