import { oneOf, phraseOf } from './words.js';

const isBye = oneOf('bye, freilos, spielfrei, descansa, descanso, libre, exempt, repos');

const TOTAL =
  /^(?:(?:team|grand|sub|equipo|squad) ?)?(?:totals?|totales|totaux|totale|sum|summe|gesamt|insgesamt|average|promedio)(?: (?:team|del equipo|equipo|de lequipe|equipe|general))?$|^(?:mannschaft|team) gesamt$/;

const NOBODY = [
  // Not known, or not known yet.
  /^(?:tb[adc]|to be (?:decided|determined|announced|confirmed)|n a|nn|none|nobody|vacant|vacante|ninguno|keiner|aucun|missing|void|withdrawn|undecided|unconfirmed|(?:name )?withheld|redacted|no (?:data|record|name)|x+)$/,
  /^(?:unknown|not known|not recorded|unnamed|anonymous|anon|desconocid[oa]|anonim[oa]|sin (?:datos|nombre)|por (?:definir|determinar|confirmar)|unbekannt|anonym|k a|inconnue?|anonyme|a (?:definir|determiner)|onbekend|sconosciuto)(?: (?:team|player|equipo|jugador|spieler|joueur))?(?: \d+)?$/,
  /^(?:guest|sub|substitute|pick ?up|other|others|unassigned|player|jugador|spieler|joueur) ?(?:player)?$/,
  // Not held.
  /^(?:(?:event|tournament|season) )?(?:not (?:held|played|contested|awarded)|no (?:tournament|event|championship|competition|champion|winner|final)|did not \w+|(?:rained|washed) out|cancell?ed|postponed|abandoned|suspended)\b/,
  /^(?:no (?:se )?(?:celebr|disput|jug|realiz)\w+|no hubo|cancelad[oa]|suspendid[oa]|desierto|nicht (?:ausgetragen|ausgespielt|vergeben)|abgesagt|ausgefallen|entfallen|keine? (?:turnier|meisterschaft)|annulee?|non (?:disputee?|attribuee?|organisee?)|pas de (?:tournoi|championnat)|afgelast|annullat[oa]|covid|pandemi[ca])\b/,
  // A place in a schedule.
  /^(?:winner|loser|ganador|perdedor|sieger|gewinner|verlierer|vainqueur|perdant) (?:of|de|del|du|aus|game|match|partido|spiel|semi\w*|quarter\w*|halbfinale|viertelfinale|pool|[sqhv]f ?\d|\d)/,
  /^(?:\d+\w{0,2} (?:in |of |del? )?(?:pool|group|grupo|gruppe|poule) \w|(?:pool|group|grupo|gruppe|poule) \w (?:\d+\w{0,2}|winner)|seed \d+)$/,
];

/** Why a cell where a name should be holds none: `garbled`, `bye`, `not_data` or `placeholder`. Null for a real name. */
export function nameProblemOf(text) {
  const phrase = phraseOf(text.replace(/(?<=.)\(.*/, ''));
  if (text.includes('\ufffd')) return 'garbled';
  if (isBye(text)) return 'bye';
  if (TOTAL.test(phrase)) return 'not_data';
  return /^[?¿ .]+$/.test(text) || NOBODY.some((pattern) => pattern.test(phrase)) ? 'placeholder' : null;
}

const FORMERLY =
  '(?:formerly|previously|prev\\.?|was|ex|f\\.?k\\.?a\\.?|f/k/a|renamed from|antes|anteriormente|ehemals|ehem\\.?|früher|vormals|vorher|anciennement|anc\\.|voorheen)(?: (?:known as|called|named|the))?[ :-]+';
const FORMER_IN_NAME = new RegExp(` ?(?:[([]|, )${FORMERLY}([^)\\]]+)[)\\]]?$`, 'iu');
const LATER_IN_NAME =
  / ?[([](?:now|later|renamed(?: to)?|ahora|hoy|heute|jetzt|später|devenus?)(?: known as)?[ :]+([^)\]]+)[)\]]$/iu;
const FORMER_IN_NOTE = new RegExp(`^${FORMERLY}(.+?)\\.?$`, 'iu');

const TALLY = '(?:[#x×] ?)?\\d{1,2}(?:st|nd|rd|th|[.ºªex×])?';
const TALLY_WORD = '(?:seed|titles?|wins?|times?|veces|mal|fois|t[ií]tulos?|titel|titres?)';
const BRACKETED = `(?:${TALLY}(?: ${TALLY_WORD})?|(?:seed|note|nota|nb|n) ?\\d+|\\d+[-–]\\d+|hosts?|holders?|tie|shared|joint|[*†‡]+)`;
const NOTE_AFTER = new RegExp(`(?: ?(?:\\(${BRACKETED}\\)|\\[[^\\]]{1,16}\\]|[*†‡¹²³⁴-⁹]))+$`, 'iu');
const NOTE_BEFORE = /^(?:[([]#?\d{1,2}[)\]] ?|#\d{1,2} |[*†]+ ?)/;

/** A name without the count, seed or footnote that was typed beside it. */
export const withoutNotes = (text) => text.replace(NOTE_AFTER, '').replace(NOTE_BEFORE, '') || text;

/** `{name, former?, later?}` from a cell such as "Riverjacks (formerly Otters) [a]". */
export function readTeamName(text) {
  const bare = withoutNotes(text);
  const later = LATER_IN_NAME.exec(bare);
  if (later?.index > 0) return { name: bare.slice(0, later.index), later: later[1] };
  const match = FORMER_IN_NAME.exec(bare);
  return match?.index > 0 ? { name: bare.slice(0, match.index), former: match[1] } : { name: bare };
}

/** The name in a note such as "Formerly Otters". */
export const formerNameIn = (note) => FORMER_IN_NOTE.exec(note)?.[1];

const BETWEEN_TEAMS = / ?[/;] ?|, | [&+] | (?:and|und|y|e|et|en) /;

/** The names in a cell, if it lists several teams. */
export const namesIn = (text) => text.split(BETWEEN_TEAMS).filter(Boolean);

export const isSlug = (text) => /^[a-z\d_-]+$|^[A-Z\d]{2,4}$/.test(text);
