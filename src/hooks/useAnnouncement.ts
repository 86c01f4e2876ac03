import { useEffect, useRef } from 'react';
import { announce } from '../services/device/announce';

const PAUSE_MS = 700;

/** Reads out a live result when it has changed and the typing pauses. */
export function useAnnouncement(words: string | null): void {
  const said = useRef(words);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (words && words !== said.current) {
        announce(words);
      }
      said.current = words;
    }, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [words]);
}
