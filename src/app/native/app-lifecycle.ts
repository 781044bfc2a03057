import { AppState } from 'react-native';

import type { AppLifecycle } from '@/shared/device';

export const appLifecycle: AppLifecycle = {
  subscribe(listener) {
    // iOS also reports `inactive`, under a permission prompt or Control Centre, while the app is visible.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener('foreground');
      if (state === 'background') listener('background');
    });
    return () => subscription.remove();
  },
};
