const KEYS =
  `year division place team champion runnerUp thirds formerly date pool round home away score homeScore
  awayScore winner opponent result player number goals assists name`.split(/\s+/);

const language = (headers, more) => ({
  ...Object.fromEntries(headers.split(/,\s+/).map((header, index) => [KEYS[index], header])),
  ...more,
});

/** How archivists write in each language. */
export const LANGUAGES = [
  language(
    `Year, Division, Place, Team, Champion, Runner-up, Semifinalists, Formerly, Date, Pool, Round, Home, Away, Score,
    Home score, Away score, Winner, Opponent, Result, Player, No., Goals, Assists, Team name`,
    {
      divisions: {
        open: ['Open', "Men's", 'Open Division'],
        women: ['Women', "Women's Division"],
        mixed: ['Mixed', 'Coed'],
        masters: ['Masters Open', "Men's Masters"],
      },
      rounds: { final: 'Final', bronze: '3rd place game' },
      marks: { win: 'W', loss: 'L', forfeit: 'F' },
      and: ' & ',
      was: 'formerly',
      notHeld: ['Not held', 'Cancelled (COVID-19)'],
      nobody: ['TBD', 'Team total', 'Unknown'],
      leaders: ['Top scorers', 'Rank'],
      day: ([year, month, day]) => `${month}/${day}/${year}`,
    },
  ),
  language(
    `Año, Categoría, Puesto, Equipo, Campeón, Subcampeón, Semifinalistas, Nombre anterior, Fecha, Grupo, Ronda, Local,
    Visitante, Marcador, Puntos local, Puntos visitante, Ganador, Rival, Resultado, Jugador, Dorsal, Goles,
    Asistencias, Nombre del equipo`,
    {
      divisions: {
        open: ['Abierto', 'Masculino'],
        women: ['Femenino', 'Rama femenina'],
        mixed: ['Mixto', 'División mixta'],
        masters: ['Máster masculino'],
      },
      rounds: { final: 'Gran final', bronze: 'Tercer puesto' },
      marks: { win: 'V', loss: 'D', forfeit: 'NP' },
      and: ' y ',
      was: 'antes',
      notHeld: ['No se celebró', 'Cancelado'],
      nobody: ['Anónimo', 'Total del equipo'],
      leaders: ['Máximos anotadores', 'Posición'],
      day: ([year, month, day]) => `${day}/${month}/${year}`,
    },
  ),
  language(
    `Jahr, Kategorie, Platz, Mannschaft, Meister, Vizemeister, Halbfinalisten, Ehemals, Datum, Gruppe, Runde, Heim,
    Gast, Endstand, Punkte Heim, Punkte Gast, Sieger, Gegner, Ergebnis, Spieler, Nr., Tore, Vorlagen, Teamname`,
    {
      divisions: {
        open: ['Open', 'Herren'],
        women: ['Damen', 'Frauen'],
        mixed: ['Mixed'],
        masters: ['Herren Masters'],
      },
      rounds: { final: 'Finale', bronze: 'Spiel um Platz 3' },
      marks: { win: 'G', loss: 'V', forfeit: 'kampflos' },
      and: ' und ',
      was: 'ehemals',
      notHeld: ['Nicht ausgetragen', 'Abgesagt'],
      nobody: ['Unbekannt', 'Gesamt'],
      leaders: ['Beste Werfer', 'Rang'],
      day: ([year, month, day]) => `${day}.${month}.${year}`,
    },
  ),
  language(
    `Année, Catégorie, Classement, Équipe, Champion, Finaliste, Demi-finalistes, Ancien nom, Date, Poule, Tour,
    Domicile, Extérieur, Score, Score domicile, Score extérieur, Vainqueur, Adversaire, Résultat, Joueur, Numéro,
    Buts, Passes, Nom de l'équipe`,
    {
      divisions: {
        open: ['Open', 'Hommes'],
        women: ['Féminin', 'Femmes'],
        mixed: ['Mixte'],
        masters: ['Open Masters'],
      },
      rounds: { final: 'Finale', bronze: 'Petite finale' },
      marks: { win: 'V', loss: 'D', forfeit: 'Forfait' },
      and: ' et ',
      was: 'anciennement',
      notHeld: ['Annulé', 'Non disputé'],
      nobody: ['Inconnu', 'Total'],
      leaders: ['Meilleurs marqueurs', 'Rang'],
      day: ([year, month, day]) => `${day}/${month}/${year}`,
    },
  ),
];
