import { createNavigationContainerRef } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Place } from '../core/api/common';
import type { Journey, Plan } from '../core/guidance/journey';

export type Screens = {
  Onboarding: undefined;
  Map: undefined;
  Search: { text: string } | undefined;
  Place: { place: Place; approximate?: boolean };
  RouteCompare: Plan;
  /** Along a journey that is being planned, or else along the trip under way. */
  Stops: { planned: Journey } | undefined;
  Navigation: undefined;
  Report: undefined;
  MyReports: undefined;
  Moderation: undefined;
  ModerationReview: { caseId: string };
  SignIn: undefined;
  Settings: undefined;
  Vehicle: undefined;
  Privacy: undefined;
  Licences: undefined;
};

export type ScreenProps<Name extends keyof Screens> = NativeStackScreenProps<
  Screens,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Screens {}
  }
}

export const navigationRef = createNavigationContainerRef<Screens>();
