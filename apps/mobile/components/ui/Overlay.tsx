import { useEffect, useState } from 'react';
import { Modal, Platform, type ModalProps } from 'react-native';

const PRESENTS_ONE_AT_A_TIME = Platform.OS === 'ios';
/** A few frames. An unmounted modal cannot report that it has gone. */
const LEAVING_MS = 60;

/** Each overlay's switch, oldest first. */
const mounted: ((isNewest: boolean) => void)[] = [];

/**
 * iOS drops a modal that is asked for while another is up or leaving, so there only the newest has its turn,
 * once the one before it has gone.
 */
function useTurn() {
  const [hasTurn, setHasTurn] = useState(!PRESENTS_ONE_AT_A_TIME);

  useEffect(() => {
    if (!PRESENTS_ONE_AT_A_TIME) return;
    let wait: ReturnType<typeof setTimeout>;
    function setNewest(isNewest: boolean) {
      clearTimeout(wait);
      if (isNewest) wait = setTimeout(() => setHasTurn(true), LEAVING_MS);
      else setHasTurn(false);
    }

    mounted.at(-1)?.(false);
    mounted.push(setNewest);
    setNewest(true);
    return () => {
      clearTimeout(wait);
      mounted.splice(mounted.indexOf(setNewest), 1);
      mounted.at(-1)?.(true);
    };
  }, []);

  return hasTurn;
}

/** The app's only modal, open for as long as it is mounted. One must not be drawn inside another. */
export function Overlay(props: ModalProps) {
  return useTurn() && <Modal statusBarTranslucent navigationBarTranslucent {...props} />;
}
