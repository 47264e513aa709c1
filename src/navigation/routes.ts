import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { CivilDate } from '../domain/calendar/civilDate';
import type { RecipeContent } from '../services/recipes/recipe';
import type { AskStackParamList } from './AskStack';
import type { CalendarStackParamList } from './CalendarStack';
import type { LearnStackParamList } from './LearnStack';
import type { MoreStackParamList } from './MoreStack';
import type { ScanStackParamList } from './ScanStack';

export type TabParamList = {
  AskTab: NavigatorScreenParams<AskStackParamList> | undefined;
  ScanTab: NavigatorScreenParams<ScanStackParamList> | undefined;
  CalendarTab: NavigatorScreenParams<CalendarStackParamList> | undefined;
  LearnTab: NavigatorScreenParams<LearnStackParamList> | undefined;
  MoreTab: NavigatorScreenParams<MoreStackParamList> | undefined;
};

/** The tabs, and the screens that open from more than one tab. */
export type RootStackParamList = {
  Location: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Day: { date: CivilDate };
  Memory: undefined;
  Recorder: undefined;
  Recording: { recordingId: string };
  /** `draft` is the content of a recipe that is not saved yet. */
  Recipe: { recipeId: string; draft?: RecipeContent };
  RecipeBuilder: undefined;
  RecipeEditor: { recipeId: string; recipe: RecipeContent };
  Recipes: undefined;
  Reminders: undefined;
  ScheduledReminders: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

/** Props of a screen in a tab's stack, which can also navigate to root screens. */
export type TabScreenProps<
  ParamList extends Record<string, object | undefined>,
  Name extends keyof ParamList & string,
> = CompositeScreenProps<NativeStackScreenProps<ParamList, Name>, RootScreenProps<'Tabs'>>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
