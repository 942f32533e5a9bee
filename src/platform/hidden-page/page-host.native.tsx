import { useSyncExternalStore, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Jobs, PageProps } from './bridge';
import type { JobQueue } from './job-queue';

export function createPageHost<J extends Jobs>(
  queue: JobQueue<J>,
  DomPage: ComponentType<PageProps>,
): ComponentType {
  return function PageHost() {
    const page = useSyncExternalStore(queue.subscribe, queue.currentPage);
    if (!page) return null;
    // Expo would reload a web view whose process is gone, but Android never lets one be used again.
    const dom = { onContentProcessDidTerminate: page.onGone, onRenderProcessGone: page.onGone };
    return (
      <View style={styles.hidden} aria-hidden>
        <DomPage key={page.id} {...page.bridge} dom={dom} />
      </View>
    );
  };
}

const styles = StyleSheet.create({
  // iOS suspends a web view that is not in the window, so it keeps one transparent point.
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
