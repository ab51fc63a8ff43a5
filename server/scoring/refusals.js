import { MAX_EVENTS_PER_GAME, MAX_REVIEWS } from '@ultimate-tracker/rules/events';
import { LINE_SIZE } from '@ultimate-tracker/rules/lines';

export const REFUSAL_MESSAGES = {
  game_final: 'The game is final. Only an organizer can correct it.',
  not_assigned: 'You are no longer this game’s scorekeeper.',
  teams_unknown: 'The game’s teams are not known yet.',
  wrong_team: 'That team is not in this game.',
  not_on_roster: 'A player is not on that team’s roster.',
  repeated_player: 'The same player is named twice.',
  too_many_players: `A line has at most ${LINE_SIZE} players.`,
  too_many_women: 'A mixed line has at most 4 women.',
  too_many_men: 'A mixed line has at most 4 men.',
  unknown_target: 'The event that this refers to is not in the game.',
  undo_of_undo: 'An undo cannot be undone. Send a redo.',
  organizer_only: 'Only an organizer can change a correction.',
  incomplete_amendment: 'An amendment needs every field that it replaces.',
  nameless_player: 'An added player needs a number or a name.',
  incomplete_result: 'A result needs both scores, or only the winner.',
  needs_winner: 'A bracket game needs a winner.',
  too_many_reviews: `A game holds at most ${MAX_REVIEWS} reviews.`,
  too_many_events: `A game holds at most ${MAX_EVENTS_PER_GAME} events.`,
};
