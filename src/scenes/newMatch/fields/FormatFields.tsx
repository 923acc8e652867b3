import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {ChipGroup} from 'components/ChipGroup';
import {PLAYERS, REDS_START_VALUES} from 'domain/scoring';
import {useTranslation} from 'i18n';
import type {MatchFieldsProps} from '../matchForm';
import {BestOfField} from './BestOfField';

export function FormatFields({
  control,
  playerNames,
}: MatchFieldsProps): ReactElement {
  const {t} = useTranslation();
  const bestOf = useController({control, name: 'bestOf'}).field;
  const reds = useController({control, name: 'redsStart'}).field;
  const breaker = useController({control, name: 'firstBreaker'}).field;

  return (
    <>
      <BestOfField value={bestOf.value} onChange={bestOf.onChange} />
      <ChipGroup
        label={t('play.setup.reds')}
        options={REDS_START_VALUES.map(count => ({
          value: count,
          label: String(count),
          testID: `reds-${count}`,
        }))}
        value={reds.value}
        onChange={reds.onChange}
      />
      <ChipGroup
        label={t('play.setup.breaksOff')}
        options={[
          ...PLAYERS.map(player => ({
            value: player,
            label: playerNames[player],
            testID: `breaker-${player}`,
          })),
          {value: 'toss', label: t('play.setup.toss'), testID: 'breaker-toss'},
        ]}
        value={breaker.value}
        onChange={breaker.onChange}
      />
    </>
  );
}
