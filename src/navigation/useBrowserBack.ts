import { useNavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { addBackSteps } from '../services/device/back';

/** As on Android, Back closes each screen and then returns to the first tab. Gives the container's ref. */
export function useBrowserBack() {
  const container = useNavigationContainerRef();
  useEffect(() => {
    let removeSteps = () => {};
    const stopListening = container.addListener(
      'state',
      ({ data: { state } }) => {
        const screens = state?.index ?? 0;
        const tabs = state?.routes[0]?.state?.index ? 1 : 0;
        removeSteps();
        removeSteps = addBackSteps('screen', screens + tabs, container.goBack);
      },
    );
    return () => {
      stopListening();
      removeSteps();
    };
  }, [container]);
  return container;
}
