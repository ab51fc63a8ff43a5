import { z } from 'zod';
import * as field from './fields.js';

export const MAX_IMPORT_MEGABYTES = 25;

const EVENT = ['tournament', 'division', 'level', 'ageGroup', 'gender', 'season', 'edition', 'date'];
const TEAM = ['team', 'club', 'formerly', 'renamedTo'];
const PERSON = ['firstName', 'lastName', 'player', 'email'];
const SPIRIT = ['rules', 'fouls', 'fairness', 'attitude', 'communication', 'spirit'];
const SLOT = ['time', 'pool', 'round'];
const TOTALS = ['goals', 'assists', 'blocks', 'played'];
const GAME_OF_LINE = ['opponent', 'game', 'scoreA', 'scoreB'];
const RECORD = ['played', 'wins', 'losses', 'pointsFor', 'pointsAgainst'];

/** What the columns of each kind of sheet can hold. An earlier field has first pick of the columns. */
export const FIELDS_BY_KIND = {
  spirit: ['team', 'fromTeam', ...SPIRIT, ...EVENT, ...SLOT],
  awards: ['award', 'medal', ...PERSON, 'team', ...EVENT],
  rosters: [...PERSON, 'team', 'club', 'number', 'captain', ...TOTALS, ...GAME_OF_LINE, ...EVENT, 'time'],
  games: [
    'teamA',
    'teamB',
    'winner',
    'loser',
    'outcome',
    'score',
    'scoreA',
    'scoreB',
    ...EVENT,
    ...SLOT,
    'field',
  ],
  podiums: ['gold', 'silver', 'bronze', 'sharedBronze', 'fourth', 'formerly', ...EVENT],
  tables: ['team', 'pool', 'place', ...RECORD, ...EVENT],
  placings: [...TEAM, 'place', 'country', ...RECORD, ...SPIRIT, ...EVENT],
  teams: [...TEAM, 'country', 'pool', 'played', ...SPIRIT, ...EVENT],
};

export const SHEET_KINDS = Object.keys(FIELDS_BY_KIND);

const index = z.int().min(0).max(100_000);
const rowKey = z.string().max(20);
const MOST_ROWS = 50_000;

const sheetMapping = z.object({
  kind: z.enum([...SHEET_KINDS, 'ignore']).optional(),
  // Counted from 1, or 0 when the sheet has no header.
  headerRow: index.optional(),
  // Replaces the columns that were worked out: field name to column, counted from 0.
  columns: z.partialRecord(z.enum([...new Set(Object.values(FIELDS_BY_KIND).flat())]), index).optional(),
});

/** What a file may lack. */
export const importAnswers = z.object({
  tournament: field.name.optional(),
  date: field.label(40).optional(),
  division: field.name.optional(),
  team: field.name.optional(),
  dateOrder: z.enum(['dmy', 'mdy']).optional(),
  encoding: field.label(40).optional(),
});

/** What the admin changed after a preview. */
export const importChoices = z.object({
  mapping: z.record(z.string().regex(/^\d{1,3}(\.\d{1,3})?$/), sheetMapping).optional(),
  decisions: z.record(z.string().max(600), z.string().max(600)).optional(),
  keepRows: z.array(rowKey).max(MOST_ROWS).optional(),
  skipRows: z.array(rowKey).max(MOST_ROWS).optional(),
  // `sheet:row:column` to the text that the cell should hold.
  edits: z.record(z.string().regex(/^\d{1,3}:\d{1,7}:\d{1,3}$/), z.string().max(400)).optional(),
  finalPools: z.array(field.name).max(200).optional(),
});

const total = z.int().min(0).max(9999).nullable();

/** A player's totals for one tournament, as published. Null is unknown. */
export const importedTotals = z.object({ goals: total, assists: total, blocks: total, games: total });
