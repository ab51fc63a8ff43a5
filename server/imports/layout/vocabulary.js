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
const THIRD = `bronze, 3rd, 3rd place, third, third place, semifinalist, semifinalists, bronce, tercero, dritter,
  3 platz, platz 3, 3e`;
const SPIRIT = 'spirit, sotg, spirit of the game, espiritu, espiritu de juego, edj, esprit, esprit du jeu';

const teamOf = (sides) => paired(sides, `${TEAM}, ${NAME}`);
const OPPOSING_TEAM = `${teamOf(`${OPPONENT}, opposing`)}, ${OPPONENT}`;

/** The headers that people give each field, in English, Spanish, German and French, likeliest first. */
const HEADERS = {
  tournament: `tournament, tournament name, event, event name, competition, championship, tourney, torneo,
    campeonato, evento, competicion, turnier, wettbewerb, meisterschaft, veranstaltung, tournoi, championnat,
    evenement`,
  division: `division, division name, div, gender division, category, categoria, rama, kategorie, categorie,
    series, ${LEVEL}`,
  level: `comp division, competition division, competition level, comp level, ${LEVEL}`,
  gender: 'gender, sex, gender match, matching, genero, sexo, geschlecht, genre, sexe, rama',
  season:
    'season, event year, tournament year, temporada, saison, spielzeit, year, yr, ano, anio, jahr, annee',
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
  club: CLUB,
  country: 'country, nation, pais, land, pays',
  teamA: `${teamOf(FIRST)}, ${HOME}, ${TEAM}, ${teamOf(WINNER)}, ${WINNER}`,
  teamB: `${teamOf(SECOND)}, ${AWAY}, ${OPPOSING_TEAM}, ${TEAM}, ${teamOf(LOSER)}, ${LOSER}`,
  scoreA: `${paired(`${FIRST}, ${WINNER}, ${FOR}, team, our, own, h, w`, POINTS)}, ${POINTS}, for, pf, gf, us`,
  scoreB: `${paired(`${SECOND}, ${LOSER}, ${AGAINST}, ${OPPONENT}, their, v, l`, POINTS)}, against, pa, ga, gc,
    them, gegenpunkte, gegentore, ${POINTS}`,
  score: `final score, endstand, spielstand, score final, resultat, final, ${POINTS}`,
  outcome: 'outcome, w/l, win/loss, result, resultado, ergebnis, resultat',

  place: `${paired('final, overall, end, pool, finish, finishing, finished, team', PLACE)}, ${PLACE}, medal, medalla, medaille`,
  gold: `gold, champion, champions, 1st, 1st place, first, first place, oro, campeon, primero, meister, 1 platz,
    platz 1, or, 1er, ${WINNER}`,
  silver: `silver, runner up, runners up, finalist, 2nd, 2nd place, second, second place, plata, subcampeon,
    segundo, silber, vizemeister, zweiter, 2 platz, platz 2, argent, finaliste, 2e`,
  bronze: THIRD,
  sharedBronze: THIRD,
  played: `games, games played, played, gp, matches, partidos, partidos jugados, pj, spiele, sp, matchs,
    matchs joues, mj`,
  wins: 'wins, won, w, ganados, victorias, pg, siege, s, victoires, v',
  losses: 'losses, lost, l, perdidos, derrotas, pp, niederlagen, defaites',
  pointsFor: `${paired(FOR, POINTS)}, for, gf, pf, bp`,
  pointsAgainst: `${paired(AGAINST, POINTS)}, against, ga, pa, gc, pc, bc, gegenpunkte, gegentore`,

  player: `player, player name, full name, athlete, recipient, jugador, jugadora, jugador/a, nombre completo,
    nombre y apellido, nombre y apellidos, deportista, spieler, spielerin, spieler/in, spielername, joueur,
    joueuse, ${NAME}`,
  firstName: 'first name, given name, forename, first, nombres, vorname, prenom',
  lastName:
    'last name, surname, family name, last, apellido, apellidos, nachname, familienname, nom de famille',
  email: 'email, email address, mail, correo, correo electronico, courriel, email adresse',
  number: `jersey, jersey number, jersey no, shirt, shirt number, dorsal, camiseta, trikot, trikotnummer,
    ruckennummer, maillot, number, no, num, numero, nummer, nr, n°, #`,
  game: `${OPPOSING_TEAM}, game id, game, match, partido, spiel, week`,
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
};

const ranked = (lists) =>
  Object.fromEntries(Object.entries(lists).map(([field, list]) => [field, [...new Set(keysOf(list))]]));

export const HEADER_KEYS = ranked(HEADERS);
export const VAGUE_HEADER_KEYS = ranked(VAGUE_HEADERS);

const KNOWN_KEYS = new Set(Object.values(HEADER_KEYS).flat());
const LONGEST_HEADER = 200;

/** A note in brackets, as in "Rules (0-4)", is left out unless the header needs it, as "Score (home)" does. */
export function headerKey(header) {
  const text = header.slice(0, LONGEST_HEADER).replace('&', ' and ');
  const whole = nameKey(text);
  return KNOWN_KEYS.has(whole) ? whole : nameKey(text.replace(/[([].*?[)\]]/g, ''));
}

export const countKnownHeaders = (cells) => cells.filter((cell) => KNOWN_KEYS.has(headerKey(cell))).length;

function isHeaderFor(list) {
  const keys = new Set(keysOf(list));
  return (header = '') => keys.has(headerKey(header));
}

export const isBareName = isHeaderFor(NAME);
export const namesATeam = isHeaderFor(TEAM);
export const namesTheOpponent = isHeaderFor(OPPOSING_TEAM);
export const namesTheWinner = isHeaderFor(`${WINNER}, ${teamOf(WINNER)}`);
export const givesWinnersPoints = isHeaderFor(paired(`${WINNER}, w`, POINTS));
