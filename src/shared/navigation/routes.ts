import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export interface ListParams {
  /** Set by a widget's + button. */
  focusesBar?: boolean;
}

export type TabParams = {
  Today: ListParams | undefined;
  Upcoming: undefined;
  Tags: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  TagList: ListParams & { tagId: string };
  Detail: { todoId: string };
  Settings: undefined;
  Paywall: { canSaveWithoutRepeat?: boolean } | undefined;
};

export type StackScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export const TAB_TITLE_KEYS = { Today: 'screen.today', Upcoming: 'screen.upcoming', Tags: 'screen.tags' } as const;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads its types from this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends StackParams {}
  }
}
