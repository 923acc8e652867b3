import {
  createContext,
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {Sheet} from 'components/Sheet';
import {Text} from 'components/Text';
import {useAppStore} from 'data/redux/hooks';
import {selectUser} from 'data/session';
import {useTranslation} from 'i18n';
import {AcceptRulesButton} from './AcceptRulesButton';
import {RuleList} from './RuleList';

type EnsureRulesAccepted = () => Promise<boolean>;

interface PendingPost {
  resolve: (isAccepted: boolean) => void;
}

const RulesContext = createContext<EnsureRulesAccepted>(() => {
  throw new Error(
    'useEnsureRulesAccepted() requires a RulesSheetProvider ancestor.',
  );
});

export function RulesSheetProvider({
  children,
}: PropsWithChildren): ReactElement {
  const {t} = useTranslation();
  const store = useAppStore();
  const [pendingPost, setPendingPost] = useState<PendingPost | null>(null);

  const ensureRulesAccepted = useCallback<EnsureRulesAccepted>(
    () =>
      selectUser(store.getState())?.hasAcceptedRules
        ? Promise.resolve(true)
        : new Promise(resolve => setPendingPost({resolve})),
    [store],
  );

  function closeSheet(isAccepted: boolean): void {
    pendingPost?.resolve(isAccepted);
    setPendingPost(null);
  }

  return (
    <RulesContext value={ensureRulesAccepted}>
      {children}
      <Sheet
        testID="rules-sheet"
        visible={pendingPost !== null}
        title={t('community.rules.title')}
        onClose={() => closeSheet(false)}>
        <Text color="textMuted">{t('community.rules.firstPost')}</Text>
        <RuleList />
        <AcceptRulesButton onAccepted={() => closeSheet(true)} />
      </Sheet>
    </RulesContext>
  );
}

/**
 * Returns the function to await before each post. It shows the community rules
 * unless the user has accepted them, and resolves to whether posting may go on.
 */
export function useEnsureRulesAccepted(): EnsureRulesAccepted {
  return useContext(RulesContext);
}
