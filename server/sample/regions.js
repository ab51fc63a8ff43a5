const words = (text) => text.split(/,\s*/);

/** What names are made of in each country. The people, clubs and events that they form are invented. */
export const REGIONS = {
  CO: {
    timeZone: 'America/Bogota',
    divisions: { mixed: 'Mixto', women: 'Femenino', open: 'Abierto' },
    awards: { valuable: 'MVP', scorer: 'Más goles', defender: 'Mejor defensa', spirit: 'Espíritu de juego' },
    comments: ['Gran partido, muy justos en cada llamada.', 'Las discusiones se alargaron un poco.'],
    cities: words('Medellín, Bogotá, Cali, Manizales, Ibagué, Cartagena, Pereira, Bucaramanga, Pasto, Tunja'),
    teams: words(`Cóndores, Guacamayas, Jaguares, Colibríes, Orquídeas, Caimanes, Tucanes, Libélulas, Pumas,
      Frailejones, Mariposas, Titanes, Relámpago, Luciérnagas, Volcanes, Marea Alta, Sirenas, Corsarios,
      Cafeteros, Gaviotas, Ocelotes, Cometas, Auroras, Halcones, Ventarrón, Centellas, Búhos, Páramo,
      Nutrias, Zorros`),
    woman: words(`Valentina, Camila, Mariana, Daniela, Sofía, Manuela, Laura, Juliana, Natalia, Catalina,
      Isabela, Paula, Luisa, Ximena, Carolina, Sara, Gabriela, Tatiana, Alejandra, Salomé, Inés, Marcela,
      Lucía, Adriana, Antonia, Diana, Elena, Jimena, Lorena, Viviana, Rocío, Milena`),
    man: words(`Santiago, Mateo, Sebastián, Andrés, Felipe, Nicolás, Julián, Tomás, Esteban, Camilo, Simón,
      Diego, Samuel, Mauricio, Óscar, Iván, Emilio, Jerónimo, Martín, Rafael, Álvaro, Pablo, Hernán, Darío,
      Fabián, Gonzalo, Joaquín, Leonardo, Ramiro, Sergio, Vicente, Wilson`),
    surnames: words(`Restrepo, Ospina, Gómez, Zapata, Montoya, Quintero, Salazar, Muñoz, Arango, Londoño,
      Bedoya, Castaño, Duque, Echeverri, Franco, Giraldo, Henao, Ibarra, Jaramillo, Lozano, Mejía, Naranjo,
      Ocampo, Pardo, Rincón, Suárez, Tamayo, Uribe, Vélez, Yepes, Acosta, Beltrán, Cifuentes, Díaz, Escobar,
      Fajardo, Galvis, Hurtado, Marín, Nieto, Orozco, Peña, Rojas, Sierra, Toro, Valencia, Villegas, Zuluaga`),
  },
  DE: {
    timeZone: 'Europe/Berlin',
    divisions: { mixed: 'Mixed', women: 'Frauen', open: 'Open' },
    awards: { valuable: 'MVP', scorer: 'Meiste Punkte', defender: 'Beste Defense', spirit: 'Spirit-Preis' },
    comments: ['Sehr faires Spiel, gerne wieder.', 'Zu viel Kontakt an der Mark.'],
    cities: words('Freiburg, Leipzig, Kiel, Münster, Köln, Augsburg, Dresden, Bremen'),
    teams: words(`Windspiel, Möwen, Luchse, Scheibenkleister, Elstern, Wildkatzen, Nordlicht, Libellen,
      Seebären, Aufwind, Füchsinnen, Dachse, Querflug, Kraniche, Steinböcke, Wirbel, Eulen, Keiler`),
    woman: words(`Lena, Hanna, Marie, Johanna, Frieda, Svenja, Katrin, Nele, Greta, Annika, Maren, Ronja,
      Theresa, Ida, Clara, Wiebke, Leyla, Paulina, Carla, Jule`),
    man: words(`Jonas, Lukas, Felix, Moritz, Jan, Björn, Till, Malte, Florian, Niklas, Emre, Anton, Henrik,
      Jakob, Lennart, Ole, Philipp, Sören, Tobias, Valentin`),
    surnames: words(`Albrecht, Böhm, Brandt, Dietrich, Engel, Fuchs, Graf, Hartmann, Jäger, Kaiser, Krüger,
      Lorenz, Möller, Neumann, Otto, Pohl, Richter, Sauer, Seidel, Thiel, Ulrich, Vogt, Weiß, Winkler, Yilmaz,
      Ziegler, Arnold, Busch, Kowalski, Lindner, Roth, Sommer`),
  },
  CA: {
    timeZone: 'America/Toronto',
    divisions: { mixed: 'Mixed', women: 'Women', open: 'Open' },
    awards: { valuable: 'MVP', scorer: 'Top scorer', defender: 'Best defender', spirit: 'Spirit award' },
    comments: ['Hard game, clean calls. Thanks!', 'The sideline got involved in a few calls.'],
    cities: words('Halifax, Kingston, Guelph, Sherbrooke, Moncton, Sudbury, Gatineau, Windsor'),
    teams: words(`Nor’easter, Ospreys, Lumberjacks, Limestone, Trilliums, Wolverines, Black Ice, Loons,
      Voyageurs, Harfang, Aurora, Bison, Tidal Bore, Kestrels, Mariners, Snow Squall, Lynx, Prospectors`),
    woman: words(`Emma, Chloé, Maya, Avery, Priya, Brooke, Amélie, Hailey, Mei, Paige, Rosalie, Sydney, Tessa,
      Erin, Naomi, Jade, Leah, Morgan, Quinn, Zoë`),
    man: words(`Liam, Noah, Étienne, Owen, Arjun, Carter, Mathieu, Declan, Wei, Graham, Isaac, Kieran, Logan,
      Marcus, Nolan, Omar, Reid, Theo, Wyatt, Xavier`),
    surnames: words(`Anderson, Bouchard, Campbell, Chen, Desrosiers, Fraser, Gagnon, Gill, Harris, Ito,
      Johnston, Kim, Leblanc, MacLeod, Nguyen, O’Neill, Patel, Reid, Singh, Sinclair, Tremblay, Underwood,
      Vachon, Walsh, Wong, Young, Boyd, Côté, Doyle, Ellis, Murray, Stewart`),
  },
};

/** The name at `index`, with a number once the list has been used up. */
export function nthName(names, index) {
  const lap = Math.floor(index / names.length);
  return lap === 0 ? names[index] : `${names[index % names.length]} ${lap + 1}`;
}

/** A name that is not in `taken`. A second surname, then a third, is added as the short ones run out. */
export function unusedName(random, region, gender, taken) {
  let name = `${random.pick(region[gender])} ${random.pick(region.surnames)}`;
  while (taken.has(name)) name += ` ${random.pick(region.surnames)}`;
  taken.add(name);
  return name;
}
