import enSignIn from './en/signIn.json';
import enAccount from './en/account.json';
import enShare from './en/share.json';
import enScoring from './en/scoring.json';
import enManage from './en/manage.json';
import enCurate from './en/curate.json';
import enImport from './en/import.json';
import esSignIn from './es/signIn.json';
import esAccount from './es/account.json';
import esShare from './es/share.json';
import esScoring from './es/scoring.json';
import esManage from './es/manage.json';
import esCurate from './es/curate.json';
import esImport from './es/import.json';

/** The labels of the screens for those who sign in, which a first visit on the web leaves out. */
export const memberLabels = {
  en: [enSignIn, enAccount, enShare, enScoring, enManage, enCurate, enImport],
  es: [esSignIn, esAccount, esShare, esScoring, esManage, esCurate, esImport],
};
