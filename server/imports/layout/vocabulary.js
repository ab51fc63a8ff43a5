import { LRUCache } from 'lru-cache';
import { keysOf } from '../values/names.js';
import { nameKey } from '@ultimate-tracker/rules/names';

export const HEADER_SEARCH_ROWS = 40;

/** Every pairing in either order: "Home score" and "score_home". */
const paired = (sides, nouns) =>
  keysOf(sides)
    .flatMap((side) => keysOf(nouns).flatMap((noun) => [side + noun, noun + side]))
    .join(',');

const TEAM = 'team, team name, teams, equipo, nombre del equipo, equipe, nom de l equipe, mannschaft, squad';
const CLUB = 'club, club name, verein, school, college, university, universidad';
const NAME = 'name, nombre, nom';
const POINTS = `score, scores, points, pts, goals, puntos, goles, marcador, tantos, punkte, tore, buts, result,
  resultado, ergebnis`;
const FINAL_POINTS = 'final score, final points, score final, marcador final, endstand';
const HOME = 'home, local, heim, domicile, recevant, locaux';
const AWAY = `away, visitor, visitors, visiting, guest, visitante, gast, auswarts, exterieur, visiteur,
  visiteurs`;
const OPPONENT = 'opponent, opponents, opp, opposition, rival, oponente, contrario, gegner, adversaire, vs';
const WINNER = 'winner, winning, ganador, sieger, gewinner, vainqueur, gagnant';
const LOSER = 'loser, losing, perdedor, verlierer, perdant';
const side = (words, marks) =>
  `${words}, ${marks}, ${paired(`${words}, ${marks}`, 'team, equipo, equipe, mannschaft')}`;
const FIRST = side(HOME, '1, a, one');
const SECOND = side(AWAY, '2, b, two');
const FOR = 'for, scored, favor, a favor, pour, marques, erzielt';
const AGAINST = 'against, allowed, conceded, contra, en contra, contre, encaisses, gegen';
const LEVEL = 'level, league, tier, nivel, liga, spielklasse, ligue, niveau';
const PLACE = `place, placing, placement, standing, standings, rank, ranking, position, pos, finish, puesto,
  posicion, lugar, clasificacion, platz, platzierung, rang, classement`;
const FINAL_PLACE = `${paired('final, overall, end, finish, finishing, finished', PLACE)}, finish, finished, placing,
  placement, platzierung, endstand, endrang`;
const SEMIFINALISTS = `semifinalists, losing semifinalists, semis, semifinalistas, halbfinalisten, demi finalistes,
  terceros, joint third, 3rd 4th`;
const THIRD = `bronze, 3rd, 3rd place, third, third place, semifinalist, bronce, tercero, tercer puesto, tercer lugar,
  semifinalista, dritter, halbfinalist, 3 platz, platz 3, 3e, troisieme, demi finaliste, ${SEMIFINALISTS},
  ${paired('semifinalist, third, bronze', '1, 2')}`;
const PLAYER = `player, player name, full name, athlete, recipient, scorer, jugador, jugadora, jugador/a,
  nombre completo, nombre y apellido, nombre y apellidos, deportista, spieler, spielerin, spieler/in, spielername,
  joueur, joueuse`;
const YEAR = 'year, yr, ano, anio, jahr, annee';
const SEASON = 'season, temporada, saison, spielzeit';
const EVENT = 'event, event name, competition, evento, competicion, wettbewerb, evenement, epreuve, prueba';
const SPIRIT = 'spirit, sotg, spirit of the game, espiritu, espiritu de juego, edj, esprit, esprit du jeu';

const teamOf = (sides) => paired(sides, `${TEAM}, ${NAME}`);
const OPPOSING_TEAM = `${teamOf(`${OPPONENT}, opposing`)}, ${OPPONENT}`;

/** The headers that people give each field, in English, Spanish, German and French, likeliest first. */
const HEADERS = {
  tournament: `tournament, tournament name, championship, tourney, torneo, campeonato, turnier, meisterschaft,
    veranstaltung, tournoi, championnat, ${EVENT}`,
  division: `division, division name, div, gender division, category, categoria, rama, kategorie, categorie,
    series, ${LEVEL}`,
  level: `comp division, competition division, competition level, comp level, ${LEVEL}`,
  ageGroup: `age group, age division, age category, age class, altersklasse, grupo de edad, tranche d age, class,
    klasse`,
  gender: 'gender, sex, gender match, matching, genero, sexo, geschlecht, genre, sexe, rama',
  season: `${SEASON}, event year, tournament year, ${YEAR}`,
  edition: `${SEASON}, edition, edicion, ausgabe, term, semester, semestre, session, surface, superficie, belag`,
  date: `date, game date, match date, start date, date time, fecha, fecha y hora, datum, day, dia, tag, jour,
    played on, played at, timestamp, when, dates`,
  time: 'time, start time, start, game time, hora, horario, zeit, uhrzeit, beginn, heure, horaire',
  pool: 'pool, pool name, group, grupo, gruppe, poule, groupe',
  round: 'round, stage, phase, bracket, game name, ronda, fase, jornada, runde, spieltag, tour, week',
  field: 'field, field number, pitch, campo, cancha, feld, spielfeld, terrain',

  team: `team evaluated, evaluated team, rated team, team rated, given for, for team, to team, receiving team,
    equipo evaluado, bewertetes team, equipe evaluee, ${TEAM}, ${CLUB}, ${NAME}`,
  fromTeam: `by team, from team, given by, rated by, scored by, evaluated by, evaluator, submitted by, from, by,
    evaluado por, evaluador, bewertet von, von, evaluee par, evalue par, ${OPPONENT}`,
  club: 'club, club name, verein, vereinsname, nombre del club, nom du club, parent club',
  formerly: `formerly, former name, former names, previous name, previously, old name, formerly known as, fka, aka,
    renamed from, antes, nombre anterior, anteriormente, ehemals, fruher, fruherer name, alter name, vormals,
    anciennement, ${paired('former, previous, prior, old, anterior, antiguo, alter, fruherer, ehemaliger, ancien', `${TEAM}, ${NAME}`)},
    former, previous, previously known as, vorher, was`,
  renamedTo: `now, now known as, current name, new name, renamed to, ahora, nombre actual, heute, neuer name,
    heutiger name, nom actuel, nouveau nom`,
  winner: `${WINNER}, ${teamOf(WINNER)}, won by`,
  loser: `${LOSER}, ${teamOf(LOSER)}`,
  country: 'country, nation, pais, land, pays',
  teamA: `${teamOf(FIRST)}, ${HOME}, ${TEAM}, ${teamOf(WINNER)}, ${WINNER}`,
  teamB: `${teamOf(SECOND)}, ${AWAY}, ${OPPOSING_TEAM}, ${TEAM}, ${teamOf(LOSER)}, ${LOSER}`,
  scoreA: `${paired(FIRST, FINAL_POINTS)}, ${paired(`${FIRST}, ${WINNER}, ${FOR}, team, our, own, h, w`, POINTS)}, ${POINTS}, for, pf, gf, us`,
  scoreB: `${paired(SECOND, FINAL_POINTS)}, ${paired(`${SECOND}, ${LOSER}, ${AGAINST}, ${OPPONENT}, their, v, l`, POINTS)}, against, pa, ga, gc,
    them, gegenpunkte, gegentore, ${POINTS}`,
  score: `final score, full time, endstand, spielstand, score final, resultat, final, ${POINTS}`,
  outcome: 'outcome, w/l, win/loss, result, resultado, ergebnis, resultat',

  place: `${FINAL_PLACE}, ${paired('pool, team', PLACE)}, ${PLACE}, medal, medalla, medaille`,
  gold: `gold, champion, champions, 1st, 1st place, first, first place, oro, campeon, primero, meister, 1 platz,
    platz 1, or, 1er, ${WINNER}`,
  silver: `silver, runner up, runners up, finalist, 2nd, 2nd place, second, second place, plata, subcampeon,
    segundo, silber, vizemeister, zweiter, 2 platz, platz 2, argent, finaliste, 2e`,
  bronze: THIRD,
  sharedBronze: THIRD,
  fourth: '4th, 4th place, fourth, fourth place, cuarto, vierter, 4 platz, platz 4, 4e, quatrieme',
  played: `games, games played, played, gp, matches, partidos, partidos jugados, pj, spiele, sp, matchs,
    matchs joues, mj`,
  wins: 'wins, won, w, ganados, victorias, pg, siege, s, victoires, v',
  losses: 'losses, lost, l, perdidos, derrotas, pp, niederlagen, defaites',
  pointsFor: `${paired(FOR, POINTS)}, for, gf, pf, bp`,
  pointsAgainst: `${paired(AGAINST, POINTS)}, against, ga, pa, gc, pc, bc, gegenpunkte, gegentore`,

  player: `${PLAYER}, ${NAME}`,
  firstName: 'first name, given name, forename, first, nombres, vorname, prenom',
  lastName:
    'last name, surname, family name, last, apellido, apellidos, nachname, familienname, nom de famille',
  email: 'email, email address, mail, correo, correo electronico, courriel, email adresse',
  number: `jersey, jersey number, jersey no, shirt, shirt number, dorsal, camiseta, trikot, trikotnummer,
    ruckennummer, maillot, number, no, num, numero, nummer, nr, n°, #`,
  opponent: `${OPPOSING_TEAM}, against, contra, gegen, contre`,
  game: 'game id, game, match, partido, spiel, week, round, ronda, runde',
  captain: 'captain, capitan, kapitan, capitaine',
  goals: 'goals, goal, gs, g, gls, goles, anotaciones, tore, buts, scores, points, pts, puntos, punkte',
  assists: 'assists, assist, as, a, ast, asistencias, vorlagen, passes decisives, passes',
  blocks: 'blocks, block, ds, d, blk, defenses, defences, bloqueos, defensas, blocs, contres',
  award: `award, award name, prize, honor, honour, premio, reconocimiento, distincion, auszeichnung, preis,
    ehrung, prix, recompense, distinction`,
  medal: 'medal, medalla, medaille',

  rules: `rules, rules knowledge, rules knowledge and use, reglas, conocimiento y uso de las reglas, regeln,
    regelkenntnis, regelkenntnis und gebrauch, regles, connaissance des regles`,
  fouls: `fouls, fouls and body contact, body contact, faltas, faltas y contacto fisico, fouls und korperkontakt,
    fautes, fautes et contacts`,
  fairness: 'fairness, fair, fair mindedness, imparcialidad, aufrichtigkeit, equite, impartialite, fair play',
  attitude: `attitude, positive, positive attitude, attitude and self control, self control, actitud,
    positive attitude and self control, actitud positiva, actitud positiva y autocontrol, einstellung,
    positive einstellung, attitude positive`,
  communication: 'communication, com, comm, comms, comunicacion, kommunikation',
  spirit: `${paired(SPIRIT, 'average, avg, promedio, media, schnitt, moyenne')}, ${SPIRIT},
    ${paired(SPIRIT, `${POINTS}, total`)}`,
};

/** Headers that could mean anything, and count only where the rest of the sheet bears them out. */
const VAGUE_HEADERS = {
  place: 'result, resultado, ergebnis, resultat, final, score',
  spirit: 'total, average, avg, promedio, gesamt, summe, moyenne',
  formerly: 'notes, note, comment, comments, remarks, notas, observaciones, anmerkung, bemerkung, remarques',
};

/** A second column under one of these would give another history, so it is never passed over in silence. */
const RIVAL_HEADERS = {
  team: TEAM,
  teamA: `${teamOf(FIRST)}, ${TEAM}`,
  teamB: `${teamOf(SECOND)}, ${OPPOSING_TEAM}, ${TEAM}`,
  score: HEADERS.score,
  scoreA: HEADERS.scoreA,
  place: `${FINAL_PLACE}, ${PLACE}`,
};

const ranked = (lists) =>
  Object.fromEntries(Object.entries(lists).map(([field, list]) => [field, [...new Set(keysOf(list))]]));

export const HEADER_KEYS = ranked(HEADERS);
export const RIVAL_HEADER_KEYS = ranked(RIVAL_HEADERS);
export const VAGUE_HEADER_KEYS = ranked(VAGUE_HEADERS);

const KNOWN_KEYS = new Set(Object.values(HEADER_KEYS).flat());
const LONGEST_HEADER = 200;

/** A note in brackets, as in "Rules (0-4)", is left out unless the header needs it, as "Score (home)" does. */
function keyOfHeader(header) {
  const text = header.slice(0, LONGEST_HEADER).replace('&', ' and ');
  const whole = nameKey(text);
  return KNOWN_KEYS.has(whole) ? whole : nameKey(text.replace(/[([].*?[)\]]/g, ''));
}

const headerKeys = new LRUCache({ max: 20_000, memoMethod: keyOfHeader });
export const headerKey = (header) => headerKeys.memo(header);

export const countKnownHeaders = (cells) => cells.filter((cell) => KNOWN_KEYS.has(headerKey(cell))).length;

function isHeaderFor(list) {
  const keys = new Set(keysOf(list));
  return (header) => keys.has(headerKey(header ?? ''));
}

export const isBareName = isHeaderFor(NAME);
export const namesADivisionOrPool = isHeaderFor(`${HEADERS.division}, ${HEADERS.pool}`);
export const mentionsSpirit = (text) => text.split(' ').some(isHeaderFor(SPIRIT));
export const namesNotes = isHeaderFor(VAGUE_HEADERS.formerly);
export const namesAPerson = isHeaderFor(PLAYER);
export const namesAPlace = isHeaderFor(HEADERS.place);
export const namesAFinalPlace = isHeaderFor(FINAL_PLACE);
export const namesSeveralTeams = isHeaderFor(SEMIFINALISTS);
export const namesATeam = isHeaderFor(TEAM);
export const namesTheOpponent = isHeaderFor(OPPOSING_TEAM);
export const namesTheWinner = isHeaderFor(`${WINNER}, ${teamOf(WINNER)}`);
export const givesWinnersPoints = isHeaderFor(paired(`${WINNER}, w`, POINTS));
