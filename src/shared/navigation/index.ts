import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

/** The app layer declares the routes, because their parameters use entity types. */
type Routes = { [Name in keyof ReactNavigation.RootParamList]: ReactNavigation.RootParamList[Name] };

type AppNavigation = NativeStackNavigationProp<Routes>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

export function useRouteParams<Name extends keyof Routes>(): Routes[Name] {
  return useRoute<RouteProp<Routes, Name>>().params as Routes[Name];
}
