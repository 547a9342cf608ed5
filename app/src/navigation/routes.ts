import type { LegalPageName } from '@kochi/domain';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Home: { fromTop: boolean } | undefined;
  MyPage: undefined;
};

export type Routes = {
  LogIn: undefined;
  SignUp: undefined;
  ResetEmail: { email: string };
  ResetCode: { email: string; mailed: boolean };
  ResetPassword: { email: string; code: string };

  LegalIndex: undefined;
  LegalPage: { page: LegalPageName };

  Suspended: undefined;
  Rename: undefined;
  DeleteAccount: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  Camera: undefined;

  Preview: { photoId: string };
  WaitingPhotos: undefined;

  PostDetail: { postId: string };

  BlockedUsers: undefined;

  Moderation: undefined;
  ModerationHistory: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation is typed
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends Routes {}
  }
}
