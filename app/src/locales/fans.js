import enCommon from './en/common.json';
import enHome from './en/home.json';
import enNotices from './en/notices.json';
import enGame from './en/game.json';
import enTournament from './en/tournament.json';
import enSpirit from './en/spirit.json';
import enHistory from './en/history.json';
import enEmbed from './en/embed.json';
import esCommon from './es/common.json';
import esHome from './es/home.json';
import esNotices from './es/notices.json';
import esGame from './es/game.json';
import esTournament from './es/tournament.json';
import esSpirit from './es/spirit.json';
import esHistory from './es/history.json';
import esEmbed from './es/embed.json';

/** The labels of the screens that anyone can read. */
export const fanLabels = {
  en: [enCommon, enHome, enNotices, enGame, enTournament, enSpirit, enHistory, enEmbed],
  es: [esCommon, esHome, esNotices, esGame, esTournament, esSpirit, esHistory, esEmbed],
};
