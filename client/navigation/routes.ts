import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SavedEntry } from '@/lib/database/weightEntries';
import type { Intent } from '@shared/accounts/signIn';
import type { PlanReport } from '@shared/plans/report';

export type TabRoutes = {
  Home: undefined;
  Progress: undefined;
  Workouts: undefined;
  Meals: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Disclaimer: undefined;
  AboutYou: { acceptedAt: string };
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  LogWeight: { entry: SavedEntry } | undefined;
  Goals: undefined;
  GoalDetail: { goalId: string };
  GoalEditor: { goalId?: string; hold?: boolean } | undefined;
  Celebration: { goalId: string };
  EditProfile: undefined;
  DisclaimerText: undefined;
  Privacy: undefined;
  SignIn: { intent: Intent };
  DeleteAccount: undefined;
  DeleteData: undefined;
  MealPlanForm: undefined;
  MealPlan: { planId: string };
  ShoppingList: { planId: string };
  ReportPlan: Pick<PlanReport, 'kind' | 'plan'>;
};

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation is typed
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into its interface
    interface RootParamList extends StackRoutes {}
  }
}
