import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

const PRESENTS_ONE_AT_A_TIME = Platform.OS === 'ios';
/** A few frames. An unmounted modal cannot report that it has gone. */
const LEAVING_MS = 60;

/** Each open sheet's switch, oldest first. */
const openSheets: ((isNewest: boolean) => void)[] = [];

/**
 * Whether an open sheet may be presented. iOS drops a modal that is asked for while another is up or leaving,
 * so there only the newest sheet shows, once the one before it has gone. A sheet must not be drawn inside another.
 */
export function useSheetTurn() {
  const [hasTurn, setHasTurn] = useState(!PRESENTS_ONE_AT_A_TIME);

  useEffect(() => {
    if (!PRESENTS_ONE_AT_A_TIME) return;
    let wait: ReturnType<typeof setTimeout>;
    function setNewest(isNewest: boolean) {
      clearTimeout(wait);
      if (isNewest) wait = setTimeout(() => setHasTurn(true), LEAVING_MS);
      else setHasTurn(false);
    }

    openSheets.at(-1)?.(false);
    openSheets.push(setNewest);
    setNewest(true);
    return () => {
      clearTimeout(wait);
      openSheets.splice(openSheets.indexOf(setNewest), 1);
      openSheets.at(-1)?.(true);
    };
  }, []);

  return hasTurn;
}
