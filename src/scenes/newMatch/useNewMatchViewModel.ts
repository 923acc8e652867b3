import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {
  useForm,
  useWatch,
  type Control,
  type FieldErrors,
} from 'react-hook-form';
import {useToast} from 'components/Toast';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {selectSettings, updateSettings} from 'data/redux/settings';
import {getPlayerNames, type PerPlayer} from 'domain/scoring';
import {useTranslation} from 'i18n';
import type {SceneProps} from 'navigation/routes';
import {useUnsavedChangesGuard} from 'navigation/useUnsavedChangesGuard';
import {
  createNewMatch,
  matchFormSchema,
  type MatchFormValues,
} from './matchForm';
import {useOwnerName} from './useOwnerName';
import {useStartMatch} from './useStartMatch';

interface NewMatchViewModel {
  control: Control<MatchFormValues>;
  errors: FieldErrors<MatchFormValues>;
  needsOwnerName: boolean;
  /** The names typed so far, or "You" and "Opponent". */
  playerNames: PerPlayer<string>;
  focusOpponent: () => void;
  submitForm: () => void;
}

export function useNewMatchViewModel({
  navigation,
  route,
}: SceneProps<'NewMatch'>): NewMatchViewModel {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const {requestMatch} = useStartMatch();
  const {voiceEnabled} = useAppSelector(selectSettings);
  const knownOwnerName = useOwnerName();
  const [needsOwnerName] = useState(knownOwnerName === '');
  const {opponent, venue = null} = route.params ?? {};

  const {
    control,
    handleSubmit,
    setFocus,
    formState: {errors, dirtyFields},
  } = useForm<MatchFormValues>({
    resolver: zodResolver(matchFormSchema),
    defaultValues: {
      ownerName: knownOwnerName,
      opponent: {
        name: opponent?.displayName ?? '',
        userId: opponent?.id ?? null,
      },
      bestOf: 3,
      redsStart: 15,
      firstBreaker: 'owner',
      voiceEnabled,
      venue,
      handicap: null,
    },
  });
  const [ownerName, opponentName] = useWatch({
    control,
    name: ['ownerName', 'opponent.name'],
  });
  const allowLeaving = useUnsavedChangesGuard(
    Boolean(dirtyFields.ownerName || dirtyFields.opponent),
  );

  const submitForm = handleSubmit(values => {
    const newMatch = createNewMatch(values);
    return requestMatch(newMatch, () => {
      if (needsOwnerName) {
        dispatch(updateSettings({guestName: values.ownerName}));
      }
      if (values.firstBreaker === 'toss') {
        const name = getPlayerNames(newMatch)[newMatch.firstBreaker];
        showToast(t('play.setup.tossResult', {name}), 'info');
      }
      allowLeaving();
      navigation.replace('Scoreboard');
    });
  });

  return {
    control,
    errors,
    needsOwnerName,
    playerNames: {
      owner: ownerName.trim() || t('play.setup.you'),
      opponent: opponentName.trim() || t('play.setup.opponent'),
    },
    focusOpponent: () => setFocus('opponent'),
    submitForm,
  };
}
