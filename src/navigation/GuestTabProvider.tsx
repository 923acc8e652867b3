import {
  createContext,
  useContext,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type RefObject,
} from 'react';
import {useAppSelector} from 'data/redux/hooks';
import {selectIsGuest} from 'data/session';
import type {HomeTabParamList} from './routes';

type TabName = keyof HomeTabParamList;

interface GuestTab {
  initialTab: TabName;
  handleTabFocus: (tab: TabName) => void;
}

const DEFAULT_TAB = 'Play';

const GuestTabContext = createContext<RefObject<TabName> | null>(null);

/** Holds a guest's tab across sign-in, which remounts the navigator. */
export function GuestTabProvider({children}: PropsWithChildren): ReactElement {
  const tabRef = useRef<TabName>(DEFAULT_TAB);
  return <GuestTabContext value={tabRef}>{children}</GuestTabContext>;
}

/** `initialTab` is the tab from which a guest signed in, and otherwise Play. */
export function useGuestTab(): GuestTab {
  const tabRef = useContext(GuestTabContext);
  if (!tabRef) {
    throw new Error('useGuestTab() requires a GuestTabProvider ancestor.');
  }
  const isGuest = useAppSelector(selectIsGuest);
  const [initialTab] = useState(tabRef.current);

  return {
    initialTab,
    handleTabFocus: tab => {
      tabRef.current = isGuest ? tab : DEFAULT_TAB;
    },
  };
}
