import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Layers from 'lucide-react-native/icons/layers';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { AppText } from '../components/AppText';
import { BottomFade } from '../components/BottomFade';
import { Icon } from '../components/Icon';
import { useBottomInset } from '../hooks/useBottomInset';
import { TAB_BAR_HEIGHT } from '../theme/layout';
import type { TabParamList } from './routes';
import { TabBarPill } from './TabBarPill';

const TABS = {
  AskTab: { icon: MessageCircle, labelKey: 'tabs.ask', firstScreen: 'Ask' },
  ScanTab: { icon: ScanBarcode, labelKey: 'tabs.scan', firstScreen: 'Scan' },
  CalendarTab: { icon: CalendarDays, labelKey: 'tabs.calendar', firstScreen: 'Calendar' },
  LearnTab: { icon: Layers, labelKey: 'tabs.learn', firstScreen: 'Learn' },
  MoreTab: { icon: Ellipsis, labelKey: 'tabs.more', firstScreen: 'More' },
} as const;

const NARROW_WINDOW_WIDTH = 360;

type TabRoute = BottomTabBarProps['state']['routes'][number];

const getTab = (route: TabRoute) => TABS[route.name as keyof TabParamList];

function showsFirstScreen(route: TabRoute): boolean {
  const { firstScreen } = getTab(route);
  return (getFocusedRouteNameFromRoute(route) ?? firstScreen) === firstScreen;
}

/** Floats above the first screen of each tab and is hidden on pushed screens. */
export function TabBar({ state, navigation }: BottomTabBarProps) {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;
  // A tab is as wide as its label plus an equal share of the remaining space.
  const [tabWidths, setTabWidths] = useState(() => state.routes.map(() => 0));

  const focusedRoute = state.routes[state.index];
  if (focusedRoute && !showsFirstScreen(focusedRoute)) {
    return null;
  }

  function saveTabWidth(tabIndex: number, width: number) {
    setTabWidths(widths => widths.map((value, index) => (index === tabIndex ? width : value)));
  }

  function selectTab(route: TabRoute) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <>
      <BottomFade fadeHeight={TAB_BAR_HEIGHT} opaqueHeight={bottomInset} />
      <View
        className="absolute inset-x-0 flex-row rounded-sheet border border-border bg-surface p-[5px]"
        style={{
          bottom: bottomInset,
          height: TAB_BAR_HEIGHT,
          marginHorizontal: isNarrow ? 6 : 16,
          boxShadow: '0 8px 24px rgba(15, 20, 36, 0.14)',
        }}
      >
        <View role="tablist" className="flex-1 flex-row">
          {!tabWidths.includes(0) && (
            <TabBarPill tabWidths={tabWidths} selectedIndex={state.index} />
          )}
          {state.routes.map((route, tabIndex) => {
            const { icon, labelKey } = getTab(route);
            const color = route === focusedRoute ? 'onPrimary' : 'textMuted';
            return (
              <Pressable
                key={route.key}
                role="tab"
                aria-label={t(labelKey)}
                aria-selected={route === focusedRoute}
                onPress={() => selectTab(route)}
                onLayout={event => saveTabWidth(tabIndex, event.nativeEvent.layout.width)}
                className="shrink grow items-center justify-center gap-0.5 active:opacity-70"
              >
                <Icon icon={icon} color={color} />
                <AppText
                  variant="micro"
                  color={color}
                  align="center"
                  numberOfLines={1}
                  className="min-w-8"
                  style={isNarrow && { fontSize: 10 }}
                >
                  {t(labelKey)}
                </AppText>
              </Pressable>
            );
          })}
        </View>
      </View>
    </>
  );
}
