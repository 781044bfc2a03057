import { useEffect, useState } from 'react';

import { useDeviceServices, type ImageSource } from '@/shared/device';

export type PermissionName = ImageSource | 'microphone';

/** Checks again when the app returns to the foreground, as it does from the system's Settings. */
export function usePermissionDenial(name: PermissionName): { isDenied: boolean; markDenied: () => void } {
  const { recorder, imagePicker, appLifecycle, crashReporting } = useDeviceServices();
  const [isDenied, setIsDenied] = useState(false);

  useEffect(() => {
    function checkPermission(): void {
      const status = name === 'microphone' ? recorder.getPermission() : imagePicker.getPermission(name);
      status.then((value) => setIsDenied(value === 'denied'), crashReporting.captureError);
    }
    checkPermission();
    return appLifecycle.subscribe((visibility) => visibility === 'foreground' && checkPermission());
  }, [name, recorder, imagePicker, appLifecycle, crashReporting]);

  return { isDenied, markDenied: () => setIsDenied(true) };
}
