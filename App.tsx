import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { SignInScreen } from './src/features/account/screens/SignInScreen';
import { LicencesScreen } from './src/features/legal/screens/LicencesScreen';
import { PrivacyScreen } from './src/features/legal/screens/PrivacyScreen';
import { MapScreen } from './src/features/map/screens/MapScreen';
import { ModerationReviewScreen } from './src/features/moderation/screens/ModerationReviewScreen';
import { ModerationScreen } from './src/features/moderation/screens/ModerationScreen';
import { NavigationScreen } from './src/features/navigation/screens/NavigationScreen';
import { OnboardingScreen } from './src/features/onboarding/screens/OnboardingScreen';
import { MyReportsScreen } from './src/features/reports/screens/MyReportsScreen';
import { ReportScreen } from './src/features/reports/screens/ReportScreen';
import { RouteCompareScreen } from './src/features/routes/screens/RouteCompareScreen';
import { StopsScreen } from './src/features/routes/screens/StopsScreen';
import { PlaceScreen } from './src/features/search/screens/PlaceScreen';
import { SearchScreen } from './src/features/search/screens/SearchScreen';
import { SettingsScreen } from './src/features/settings/screens/SettingsScreen';
import { VehicleScreen } from './src/features/settings/screens/VehicleScreen';
import { i18n } from './src/i18n';
import { Recovery } from './src/shared/components/Recovery';
import { colors } from './src/shared/constants/theme';
import { navigationRef, type Screens } from './src/shared/navigation';
import { useOnboarding } from './src/store/settings';
import { useStarted } from './src/store/start';

const { Navigator, Screen } = createNativeStackNavigator<Screens>();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.page },
};

function Stack() {
  const onboarded = useOnboarding(({ done }) => done);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={THEME}
      documentTitle={{ enabled: false }}
    >
      <Navigator screenOptions={{ headerShown: false }}>
        {onboarded ? (
          <>
            <Screen name="Map" component={MapScreen} />
            <Screen name="Search" component={SearchScreen} />
            <Screen name="Place" component={PlaceScreen} />
            <Screen name="RouteCompare" component={RouteCompareScreen} />
            <Screen name="Stops" component={StopsScreen} />
            <Screen name="Navigation" component={NavigationScreen} />
            <Screen name="Report" component={ReportScreen} />
            <Screen name="MyReports" component={MyReportsScreen} />
            <Screen name="Moderation" component={ModerationScreen} />
            <Screen
              name="ModerationReview"
              component={ModerationReviewScreen}
            />
            <Screen name="SignIn" component={SignInScreen} />
            <Screen name="Settings" component={SettingsScreen} />
            <Screen name="Vehicle" component={VehicleScreen} />
            <Screen name="Privacy" component={PrivacyScreen} />
            <Screen name="Licences" component={LicencesScreen} />
          </>
        ) : (
          <Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Navigator>
    </NavigationContainer>
  );
}

/** The app, for an entry point that provides the safe area itself. */
export function AppContent() {
  const started = useStarted();
  return (
    <I18nextProvider i18n={i18n}>
      <StatusBar barStyle="light-content" />
      <View style={styles.app}>
        {/* Alerts run outside React, so they outlive a crash in here. */}
        <ErrorBoundary FallbackComponent={Recovery}>
          {started && <Stack />}
        </ErrorBoundary>
      </View>
    </I18nextProvider>
  );
}

export function App() {
  return (
    <SafeAreaProvider style={styles.app}>
      <AppContent />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1, backgroundColor: colors.page },
});
