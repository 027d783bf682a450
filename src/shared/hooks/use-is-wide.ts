import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_WIDE_WIDTH = 700;

/** True on an iPad and in landscape, where the tabs are a sidebar and sheets are centred cards. */
export function useIsWide(): boolean {
  return useSafeAreaFrame().width >= MIN_WIDE_WIDTH;
}
