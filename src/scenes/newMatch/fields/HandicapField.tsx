import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactElement} from 'react';
import {useController, useForm} from 'react-hook-form';
import {z} from 'zod';
import {Button} from 'components/Button';
import {ChipGroup} from 'components/ChipGroup';
import {FormTextField} from 'components/FormTextField';
import {SheetRow} from 'components/SheetRow';
import {PLAYERS, type PerPlayer} from 'domain/scoring';
import {useTranslation} from 'i18n';
import type {Handicap} from '../matchForm';

const DEFAULT_POINTS = 14;
const MAX_POINTS = 100;

const handicapFormSchema = z.object({
  player: z.enum(PLAYERS),
  points: z
    .string()
    .trim()
    .regex(/^\d+$/)
    .transform(Number)
    .pipe(z.number().min(1).max(MAX_POINTS)),
});

interface HandicapFieldProps {
  playerNames: PerPlayer<string>;
  value: Handicap;
  onChange: (value: Handicap) => void;
}

function HandicapForm({playerNames, value, onChange}: HandicapFieldProps) {
  const {t} = useTranslation();
  const {control, handleSubmit, formState} = useForm({
    resolver: zodResolver(handicapFormSchema),
    defaultValues: {
      player: value?.player ?? 'opponent',
      points: String(value?.points ?? DEFAULT_POINTS),
    },
  });
  const {field: playerField} = useController({control, name: 'player'});
  const submitForm = handleSubmit(handicap => onChange(handicap));

  return (
    <>
      <ChipGroup
        label={t('play.handicap.player')}
        options={PLAYERS.map(player => ({
          value: player,
          label: playerNames[player],
          testID: `handicap-${player}`,
        }))}
        value={playerField.value}
        onChange={playerField.onChange}
      />
      <FormTextField
        testID="handicap-points"
        control={control}
        name="points"
        label={t('play.handicap.points')}
        error={
          formState.errors.points &&
          t('play.handicap.invalidPoints', {max: MAX_POINTS})
        }
        inputMode="numeric"
        enterKeyHint="done"
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      <Button
        testID="save-handicap"
        variant="accent"
        label={t('common.done')}
        onPress={submitForm}
      />
      {value && (
        <Button
          testID="remove-handicap"
          label={t('play.handicap.remove')}
          onPress={() => onChange(null)}
        />
      )}
    </>
  );
}

export function HandicapField({
  playerNames,
  value,
  onChange,
}: HandicapFieldProps): ReactElement {
  const {t} = useTranslation();
  const summary = value
    ? t('play.handicap.summary', {
        name: playerNames[value.player],
        points: value.points,
      })
    : t('common.none');

  return (
    <SheetRow
      testID="handicap"
      icon="scale-balance"
      title={t('play.handicap.title')}
      subtitle={summary}>
      {closeSheet => (
        <HandicapForm
          playerNames={playerNames}
          value={value}
          onChange={handicap => {
            onChange(handicap);
            closeSheet();
          }}
        />
      )}
    </SheetRow>
  );
}
