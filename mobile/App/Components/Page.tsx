import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { FlatList, type FlatListProps, Platform, type RefreshControlProps, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled, useTheme } from 'styled-components/native';

import { useOnline } from 'App/Hooks/useOnline';
import { color, space } from 'App/Theme';

import { AboveKeyboard, FormScrollView } from './Keyboard';
import { columnStyle } from './Layout';
import { OfflineStrip } from './OfflineStrip';
import { PullControl } from './PullControl';

interface FrameProps {
  /** When this page's data was fetched, for the offline strip. The scale list's time by default. */
  updatedAt?: number;
  /** Stays at the bottom while the page scrolls. */
  footer?: ReactNode;
}

type Refresh = () => Promise<unknown>;

const Ground = styled.View`
  flex: 1;
  background-color: ${color('page')};
`;

const Footer = styled.View`
  gap: ${space.s}px;
  padding: ${space.s}px ${space.m}px;
  background-color: ${color('page')};
`;

const listStyle = { ...columnStyle, flexGrow: 1, padding: space.m };
const contentStyle = { ...listStyle, gap: space.m };
// Leaves room for a field's hint or error, and for a footer.
const KEYBOARD_CLEARANCE = 140;

function Frame({ updatedAt, footer, children }: FrameProps & { children: ReactNode }): ReactElement {
  const { left, right, bottom } = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);

  return (
    <Ground
      role="main"
      style={{
        paddingLeft: left,
        paddingRight: right,
        paddingBottom: tabBarHeight === undefined ? bottom : 0,
      }}
    >
      <OfflineStrip updatedAt={updatedAt} />
      {children}
      {footer ? (
        <AboveKeyboard offset={{ opened: tabBarHeight ?? bottom }}>
          <Footer style={columnStyle}>{footer}</Footer>
        </AboveKeyboard>
      ) : null}
    </Ground>
  );
}

function usePullToRefresh(onRefresh: Refresh | undefined): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const isOnline = useOnline();
  const [isPulled, setIsPulled] = useState(false);
  if (!onRefresh) return undefined;

  const pull = (): void => {
    setIsPulled(true);
    void onRefresh().finally(() => setIsPulled(false));
  };

  // Offline, the fetch waits for the connection, and the spinner must not wait with it.
  return (
    <PullControl
      refreshing={isPulled && isOnline}
      onRefresh={pull}
      tintColor={colors.hive}
      colors={[colors.hive]}
    />
  );
}

interface PageProps extends FrameProps {
  children: ReactNode;
  onRefresh?: Refresh;
  /** Keeps the focused field above the keyboard. */
  form?: boolean;
  /** Off while a child follows a drag. */
  scrollEnabled?: boolean;
}

/** A screen's body: a scrolling column inside the safe area, under the offline strip. */
export function Page({ children, onRefresh, form, scrollEnabled, ...frame }: PageProps): ReactElement {
  const scroll = {
    contentContainerStyle: contentStyle,
    keyboardShouldPersistTaps: 'handled',
    refreshControl: usePullToRefresh(onRefresh),
    scrollEnabled,
    children,
    // Lets a browser's keyboard scroll a page that holds no control.
    ...Platform.select({ web: { tabIndex: 0 as const } }),
  } as const;

  return (
    <Frame {...frame}>
      {form ? <FormScrollView bottomOffset={KEYBOARD_CLEARANCE} {...scroll} /> : <ScrollView {...scroll} />}
    </Frame>
  );
}

type ListPageProps<Item> = FrameProps & Omit<FlatListProps<Item>, 'onRefresh'> & { onRefresh?: Refresh };

/** A page for a long list, which draws only the rows in view. */
export function ListPage<Item>({ updatedAt, footer, onRefresh, ...list }: ListPageProps<Item>): ReactElement {
  const refreshControl = usePullToRefresh(onRefresh);

  return (
    <Frame updatedAt={updatedAt} footer={footer}>
      <FlatList contentContainerStyle={listStyle} refreshControl={refreshControl} {...list} />
    </Frame>
  );
}
