import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { openElsewhere } from '../domain/problem';
import type { Device } from '../platform/types';
import { StoppedScreen } from '../screens/stopped-screen';
import { DialogHost } from '../ui/dialog-host';
import { KeyboardProvider } from '../ui/keyboard';
import { useTheme } from '../ui/theme';
import { openDevice } from './device';
import { RunningApp } from './running-app';
import { loadHeadingFont, start, type Started } from './start';

type Stage = { started: Started } | { error: unknown; device?: Device } | null;

function Launcher(): ReactElement | null {
  const [stage, setStage] = useState<Stage>(null);
  const [launch, setLaunch] = useState({ takeOver: false });

  useEffect(() => {
    let device: Device | undefined;
    const onTakenOver = (): void => setStage({ error: openElsewhere() });
    const starting = openDevice().then((opened) => {
      device = opened;
      device.installation.start();
      return start(device, { ...launch, onTakenOver });
    });
    // The system's face serves if the font cannot be read.
    void Promise.allSettled([starting, loadHeadingFont()]).then(([result]) =>
      setStage(
        result.status === 'fulfilled'
          ? { started: result.value }
          : { error: result.reason, device },
      ),
    );
    return () => void starting.then(({ services }) => services.store.close()).catch(() => {});
  }, [launch]);

  const services = stage && 'started' in stage ? stage.started.services : undefined;
  const stopForDamage = useCallback(
    async (error: unknown) => {
      await services?.store.close().catch(() => {});
      setStage({ error, device: services?.device });
    },
    [services],
  );

  if (!stage) return null;
  if ('started' in stage) return <RunningApp {...stage.started} onDamaged={stopForDamage} />;
  return (
    <StoppedScreen
      {...stage}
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
    <View style={{ flex: 1, backgroundColor: useTheme().ground }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <DialogHost>
            <StatusBar />
            <Launcher />
          </DialogHost>
        </KeyboardProvider>
      </SafeAreaProvider>
    </View>
  );
}
