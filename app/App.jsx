import './src/config/i18n';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from './src/components/CrashGuard';
import { GestureRoot } from './src/components/GestureRoot';
import { AppNavigation } from './src/navigation/AppNavigation';
import { CacheProvider } from './src/providers/CacheProvider';
import { FeedbackProvider } from './src/providers/FeedbackProvider';
import { LookProvider } from './src/providers/LookProvider';
import { ScoreSyncProvider } from './src/providers/ScoreSyncProvider';
import { SessionProvider } from './src/providers/SessionProvider';
import { useTypefaces } from './src/theme/useTypefaces';

export default function App() {
  if (!useTypefaces()) return null;
  return (
    <GestureRoot>
      <SafeAreaProvider>
        <LookProvider>
          <CrashGuard>
            <CacheProvider>
              <SessionProvider>
                <FeedbackProvider>
                  <ScoreSyncProvider>
                    <AppNavigation />
                  </ScoreSyncProvider>
                </FeedbackProvider>
              </SessionProvider>
            </CacheProvider>
          </CrashGuard>
        </LookProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
