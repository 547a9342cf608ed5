import { type NavigationAction, StackActions } from '@react-navigation/native';

/** Closes Preview and all beneath it, whichever tab the camera was opened from. */
export function goHome(navigation: { dispatch(action: NavigationAction): void }): void {
  navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Home', params: { fromTop: true } }));
}
