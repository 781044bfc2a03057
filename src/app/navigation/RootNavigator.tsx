import { DarkTheme, DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { CapturePage } from '@/pages/capture';
import { DraftsPage } from '@/pages/drafts';
import { OrderReviewPage } from '@/pages/order-review';
import { SearchPage } from '@/pages/search';
import { HomeAndCostPage } from '@/pages/settings';
import { PickupSignPage } from '@/pages/pickup-sign';
import { DayPage } from '@/pages/day';
import { UnpaidPage } from '@/pages/earnings';
import { FitCheckPage } from '@/pages/fit-check';
import { UnlinkedTripsPage } from '@/pages/customers';
import { PassengerDetailPage } from '@/pages/passenger-detail';
import { PassengerEditorPage } from '@/pages/passenger-editor';
import { SettlementPage } from '@/pages/settlement';
import { SourceDetailPage } from '@/pages/source-detail';
import { SourceEditorPage } from '@/pages/source-editor';
import { StatementPage } from '@/pages/statement';
import { SyncStatusPage } from '@/pages/sync-status';
import { TripDetailPage } from '@/pages/trip-detail';
import { TripEditorPage } from '@/pages/trip-editor';
import { useThemeColors, useThemeScheme } from '@/shared/ui';

import { BackgroundTasks } from '../BackgroundTasks';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

function useNavigationTheme(): ReactNavigation.Theme {
  const colorScheme = useThemeScheme();
  const { canvas } = useThemeColors();
  return useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: canvas } };
  }, [colorScheme, canvas]);
}

export function RootNavigator({ initialState }: { initialState?: InitialState }) {
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Capture" component={CapturePage} options={{ animation: 'slide_from_bottom' }} />
        <Stack.Screen name="OrderReview" component={OrderReviewPage} />
        <Stack.Screen name="Drafts" component={DraftsPage} />
        <Stack.Screen name="TripEditor" component={TripEditorPage} />
        <Stack.Screen name="Search" component={SearchPage} />
        <Stack.Screen name="Unpaid" component={UnpaidPage} />
        <Stack.Screen name="HomeAndCost" component={HomeAndCostPage} />
        <Stack.Screen name="TripDetail" component={TripDetailPage} />
        <Stack.Screen name="SourceDetail" component={SourceDetailPage} />
        <Stack.Screen name="SourceEditor" component={SourceEditorPage} />
        <Stack.Screen name="Statement" component={StatementPage} />
        <Stack.Screen name="Settlement" component={SettlementPage} />
        <Stack.Screen name="UnlinkedTrips" component={UnlinkedTripsPage} />
        <Stack.Screen name="PassengerDetail" component={PassengerDetailPage} />
        <Stack.Screen name="PassengerEditor" component={PassengerEditorPage} />
        <Stack.Screen name="PickupSign" component={PickupSignPage} options={{ animation: 'fade' }} />
        {/* On iOS 26, a swipe anywhere goes back by default, which would take the week strip's swipe. */}
        <Stack.Screen name="Day" component={DayPage} options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="FitCheck" component={FitCheckPage} />
        <Stack.Screen name="SyncStatus" component={SyncStatusPage} />
      </Stack.Navigator>
      <BackgroundTasks />
    </NavigationContainer>
  );
}
