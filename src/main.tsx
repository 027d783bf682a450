import '@/native/install-crypto';
import type { ReactElement } from 'react';
import { AppRegistry, useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '@/app/App';
import { startApp } from '@/app/start-app';
import { appGroup } from '@/native/app-group';
import { backupFiles } from '@/native/backup-files';
import { billing } from '@/native/billing';
import { clock } from '@/native/clock';
import { appIcon, appVersion, haptics, locale } from '@/native/device';
import { lifecycle } from '@/native/lifecycle';
import { links } from '@/native/links';
import { notifier } from '@/native/notifier';
import { legacyStorage, openStorage } from '@/native/storage';
import { syncStore } from '@/native/sync-store';

// At module scope, because a background launch mounts no component.
const runtime = startApp({
  appGroup,
  appIcon,
  appVersion,
  backupFiles,
  billing,
  clock,
  haptics,
  legacyStorage,
  lifecycle,
  links,
  locale,
  notifier,
  syncStore,
  // Each name is the name of a directory on users' devices.
  storage: openStorage('hanjul'),
  backupStorage: openStorage('hanjul-safety-copy'),
});

function Main(): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  // Without `initialWindowMetrics`: after a launch without a window, they are not those of the later one.
  return (
    <SafeAreaProvider>
      <App runtime={runtime} colorScheme={colorScheme} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent('Hanjul', () => Main);
