import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { WholeSheet } from '@/lib/database/sheets';
import type { SavedEntry } from '@/lib/database/weightEntries';
import type { Intent } from '@shared/accounts/signIn';
import type { PlanReport } from '@shared/plans/report';
import type { SplitRequest } from '@shared/splits/request';
import type { Split } from '@shared/splits/split';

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
  Sheet: { sheetId: string };
  SheetEditor: { sheet?: WholeSheet; picked?: { id: string; exerciseId: string } } | undefined;
  LiveWorkout: undefined;
  PastWorkouts: undefined;
  Library: { picking: boolean } | undefined;
  Exercise: { exerciseId: string };
  SplitQuestions: undefined;
  SplitPreview: { request: SplitRequest; split: Split };
  MealPlanForm: undefined;
  MealPlan: { planId: string };
  ShoppingList: { planId: string };
  ReportPlan: Pick<PlanReport, 'kind' | 'plan'>;
};

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into its interface
    interface RootParamList extends StackRoutes {}
  }
}
