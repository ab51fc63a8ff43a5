import { useNavigation } from '@react-navigation/native';
import { BracketTrees } from './BracketTrees';
import { DivisionPart } from './DivisionPart';

export function BracketTab({ tournament, division }) {
  const navigation = useNavigation();
  const openGame = ({ gameId }) => navigation.navigate('Game', { gameId });
  return (
    <DivisionPart tournament={tournament} division={division} part="bracket">
      {(slots) => <BracketTrees slots={slots} timeZone={tournament.timeZone} onSlotPress={openGame} />}
    </DivisionPart>
  );
}
