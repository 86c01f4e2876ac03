import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

/**
 * In a browser a hidden screen's rows are 0 high, so a list would draw them
 * all. It rests instead. FlashList fails on new data until its effects have
 * started again, so until then it keeps the items that it had.
 */
export function useListRest<Item>(items: Item[]) {
  const rests = !useIsFocused() && Platform.OS === 'web';
  const [rested, setRested] = useState(rests);
  useEffect(() => setRested(rests), [rests]);
  const kept = useRef(items);
  if (!rests && !rested) {
    kept.current = items;
  }
  return { rests, data: kept.current };
}
