import { isStaff } from '@lectern/core/contract/route';
import { useDrawerStatus, type DrawerContentComponentProps } from '@react-navigation/drawer';
import { DrawerActions } from '@react-navigation/native';
import { router, Stack, Tabs, useNavigation } from 'expo-router';
import { Drawer } from 'expo-router/drawer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { MenuContext } from '@/ui/menu-context';
import { colors, sizes } from '@/ui/theme';
import { useIsWide } from '@/ui/use-is-wide';
import { useMe, useSignInState } from '../sign-in';
import type { MenuEntry } from './menu';
import { guardAuthRoute, guardRoute, usePrefetchedRoutes } from './route-guard';
import { SideMenu } from './side-menu';
import { TabBar } from './tab-bar';

// Off by default on the web, where the keyboard could then reach the tabs that are out of sight.
if (Platform.OS === 'web') enableScreens();

/** The outermost navigator, so that on a wide window it stays open beside every screen. */
export function AppDrawer(): ReactNode {
  const { t } = useTranslation();
  const { me } = useSignInState();
  const isPermanent = useIsWide() && me !== null;
  usePrefetchedRoutes(me?.member.role);
  return (
    <Drawer
      drawerContent={(props) => <DrawerContent {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: isPermanent ? 'permanent' : 'front',
        drawerStyle: styles.drawer,
        overlayColor: colors.backdrop,
        overlayAccessibilityLabel: t('navigation.closeMenu'),
        // The screen's edge belongs to the back gesture.
        swipeEdgeWidth: 0,
        sceneStyle: styles.page,
      }}
    />
  );
}

function DrawerContent({ navigation }: DrawerContentComponentProps): ReactNode {
  const { me } = useSignInState();
  const isWide = useIsWide();
  const isOpen = useDrawerStatus() === 'open';
  if (!me || !(isWide || isStaff(me.member.role))) return null;

  function choose({ href }: MenuEntry): void {
    navigation.closeDrawer();
    // An open drawer is a step in the browser's history. Taken back in the same moment as the next
    // is added, it would cost the page that is being left its place there.
    setTimeout(() => router.navigate(href));
  }

  return <SideMenu me={me} hidden={!isWide && !isOpen} onChoose={choose} />;
}

/** Detail screens are pushed over the menu's screens. */
export function AppStack(): ReactNode {
  return <Stack screenLayout={guardRoute} screenOptions={stackOptions} />;
}

export function AuthStack(): ReactNode {
  return <Stack screenLayout={guardAuthRoute} screenOptions={stackOptions} />;
}

/** The screens that the menu leads to. On a phone staff get a menu button, participants tabs. */
export function MenuScreens(): ReactNode {
  const navigation = useNavigation();
  const { role } = useMe().member;
  const isWide = useIsWide();
  const openMenu = (): void => navigation.dispatch(DrawerActions.openDrawer());

  return (
    <MenuContext value={!isWide && isStaff(role) ? { openMenu } : {}}>
      <Tabs
        backBehavior="fullHistory"
        screenLayout={guardRoute}
        screenOptions={{ headerShown: false, sceneStyle: styles.page }}
        tabBar={() => !isWide && !isStaff(role) && <TabBar />}
      />
    </MenuContext>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.page },
  drawer: {
    width: sizes.drawer,
    backgroundColor: colors.page,
    borderRightColor: colors.divider,
  },
});

const stackOptions = { headerShown: false, contentStyle: styles.page };
