import enCommon from './en/common.json';
import enHome from './en/home.json';
import enSignIn from './en/signIn.json';
import enAccount from './en/account.json';
import enShare from './en/share.json';
import enNotices from './en/notices.json';
import enScoring from './en/scoring.json';
import enGame from './en/game.json';
import enTournament from './en/tournament.json';
import enManage from './en/manage.json';
import enSpirit from './en/spirit.json';
import enHistory from './en/history.json';
import enCurate from './en/curate.json';
import enImport from './en/import.json';
import esCommon from './es/common.json';
import esHome from './es/home.json';
import esSignIn from './es/signIn.json';
import esAccount from './es/account.json';
import esShare from './es/share.json';
import esNotices from './es/notices.json';
import esScoring from './es/scoring.json';
import esGame from './es/game.json';
import esTournament from './es/tournament.json';
import esManage from './es/manage.json';
import esSpirit from './es/spirit.json';
import esHistory from './es/history.json';
import esCurate from './es/curate.json';
import esImport from './es/import.json';

export const labelFiles = {
  en: [
    enCommon,
    enHome,
    enSignIn,
    enAccount,
    enShare,
    enNotices,
    enScoring,
    enGame,
    enTournament,
    enManage,
    enSpirit,
    enHistory,
    enCurate,
    enImport,
  ],
  es: [
    esCommon,
    esHome,
    esSignIn,
    esAccount,
    esShare,
    esNotices,
    esScoring,
    esGame,
    esTournament,
    esManage,
    esSpirit,
    esHistory,
    esCurate,
    esImport,
  ],
};
