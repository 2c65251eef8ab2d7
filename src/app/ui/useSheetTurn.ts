import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** A little more than iOS takes to fade a modal out. */
const DISMISSAL_MS = 450;

let lastSheetGone = Promise.resolve();

/** iOS never shows a modal that opens while another is up or still closing, so sheets take turns. */
export function useSheetTurn(): boolean {
  const [isTurn, setIsTurn] = useState(Platform.OS !== 'ios');

  useEffect(() => {
    if (Platform.OS !== 'ios') return;

    let markGone: () => void;
    const gone = new Promise<void>((resolve) => (markGone = resolve));
    lastSheetGone = lastSheetGone.then(() => setIsTurn(true)).then(() => gone);
    return () => void setTimeout(markGone, DISMISSAL_MS);
  }, []);

  return isTurn;
}
