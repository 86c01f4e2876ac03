import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ProductId } from '../core/products';

export type TabRoutes = {
  Calculator: undefined;
  Tape: undefined;
  Replays: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Editor: { id: string };
  Terms: undefined;
  LinkProblem: { message: string };
  Themes: undefined;
  Export: undefined;
  Import: undefined;
  /** Buying `product` goes back, and saves the Replay `thenSave` on the way. */
  Store: { product: ProductId; thenSave?: string } | undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
