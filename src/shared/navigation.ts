import { createNavigationContainerRef } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Place } from '../core/api/common';

export type Screens = {
  Onboarding: undefined;
  Map: undefined;
  Search: { text: string } | undefined;
  Place: { place: Place; approximate?: boolean };
  RouteCompare: { destination: Place };
  Stops: undefined;
  Navigation: undefined;
  Report: undefined;
  MyReports: undefined;
  Moderation: undefined;
  ModerationReview: { reportId: string };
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
