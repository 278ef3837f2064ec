import { useStores } from '@/hooks/appContext';
import { useLoadedStore } from '@/hooks/useLoadedStore';

/** The text mode's font size in dp, which all documents share. */
export function useTextSize(): [textSize: number, setTextSize: (textSize: number) => void] {
  const { value, update } = useLoadedStore(useStores().readerPreferences);
  return [value.textSize, (textSize) => void update((current) => ({ ...current, textSize }))];
}
