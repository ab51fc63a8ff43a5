import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountGate } from '../components/AccountGate';
import { CrashGuard } from '../components/CrashGuard';
import { Page } from '../components/Page';
import { Skeleton } from '../components/Skeleton';
import { holdUpgrade, takeOverPage } from '../config/host';
import { loadEveryLabel } from '../config/i18n';
import { MAIN_TABS } from '../constants/tabs.constants';
import { useSession } from '../context/Session.context';

/** Like React's `lazy`, but without the 300 ms that Suspense holds a fallback on screen. */
function onDemand(load) {
  let Loaded;
  return function OnDemand({ fallback, ...props }) {
    const [{ Screen, error }, setOutcome] = useState({ Screen: Loaded });
    useEffect(() => {
      if (Screen) return takeOverPage();
      load().then(
        (module) => {
          Loaded = module.default;
          setOutcome({ Screen: Loaded });
        },
        (failure) => setOutcome({ error: failure }),
      );
    }, [Screen]);
    if (error) throw error;
    return Screen ? <Screen {...props} /> : fallback;
  };
}

const withEveryLabel = (load) => async () => (await Promise.all([load(), loadEveryLabel()]))[0];

/** Loads a screen's code when it is first shown: a fan who opens one game downloads no other screen. */
export function lazyScreen({ name, load, needsAccount, readOnly }) {
  const Content = onDemand(readOnly ? load : withEveryLabel(load));
  const tab = MAIN_TABS[name];

  return function LazyScreen(props) {
    const { t } = useTranslation();
    const { user, isSignedIn } = useSession();
    const isFocused = useIsFocused();
    const allowed = isSignedIn || !needsAccount;
    // A screen stays open, with what was typed in it, if its user's token expires.
    const [openedBy, setOpenedBy] = useState();
    const viewer = needsAccount ? user?.id : 'anyone';
    if (isFocused && allowed && openedBy !== viewer) setOpenedBy(viewer);

    // An upgrade reloads the page, which waits for the console and every form to close.
    useEffect(() => (readOnly || tab ? undefined : holdUpgrade()), []);

    const frame = (children) => (
      <Page title={tab ? t(tab.label) : ''} tab={Boolean(tab)}>
        {children}
      </Page>
    );
    if (!viewer || openedBy !== viewer) return allowed ? null : frame(<AccountGate />);
    return (
      <CrashGuard frame={frame}>
        <Content fallback={frame(<Skeleton />)} {...props} />
      </CrashGuard>
    );
  };
}
