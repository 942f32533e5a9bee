import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { openElsewhere } from '../domain/problem';
import { StoppedScreen } from '../screens/stopped-screen';
import { DialogHost } from '../ui/dialog-host';
import { useTheme } from '../ui/theme';
import { openDevice } from './device';
import { RunningApp } from './running-app';
import { loadHeadingFont, start, type Started } from './start';

type Stage = { started: Started } | { error: unknown } | null;

function Launcher(): ReactElement | null {
  const [stage, setStage] = useState<Stage>(null);
  const [launch, setLaunch] = useState({ takeOver: false });

  useEffect(() => {
    const onTakenOver = (): void => setStage({ error: openElsewhere() });
    const starting = openDevice().then((device) => {
      device.installation.start();
      return start(device, { ...launch, onTakenOver });
    });
    // The system's face serves if the font cannot be read.
    void Promise.allSettled([starting, loadHeadingFont()]).then(([result]) =>
      setStage(
        result.status === 'fulfilled' ? { started: result.value } : { error: result.reason },
      ),
    );
    return () => void starting.then(({ services }) => services.store.close()).catch(() => {});
  }, [launch]);

  if (!stage) return null;
  if ('started' in stage) return <RunningApp {...stage.started} />;
  return (
    <StoppedScreen
      error={stage.error}
      retry="Try again"
      onRetry={(takeOver) => {
        setStage(null);
        setLaunch({ takeOver });
      }}
    />
  );
}

export function App(): ReactElement {
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: useTheme().ground }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DialogHost>
            <StatusBar />
            <Launcher />
          </DialogHost>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
