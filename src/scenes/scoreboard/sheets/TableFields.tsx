import type {ReactElement} from 'react';
import {ColourPicker} from 'components/ColourPicker';
import {Field} from 'components/Field';
import {Stepper} from 'components/Stepper';
import {createTable, type ColourValue, type TableState} from 'domain/scoring';
import {useTranslation} from 'i18n';

interface TableFieldsProps {
  table: TableState;
  maxReds: number;
  /** Null stands for a cleared table. */
  colourOptions: readonly (ColourValue | null)[];
  onChange: (table: TableState) => void;
}

export function TableFields({
  table,
  maxReds,
  colourOptions,
  onChange,
}: TableFieldsProps): ReactElement {
  const {t} = useTranslation();
  const hasReds = table.redsLeft > 0;
  const getColourLabel = (colour: ColourValue | null) =>
    t(colour === null ? 'scoreboard.table.cleared' : `common.balls.${colour}`);

  return (
    <>
      {maxReds > 0 && (
        <Field label={t('scoreboard.table.redsLeft')}>
          <Stepper
            testID="table-reds"
            label={t('scoreboard.table.redsLeft')}
            value={table.redsLeft}
            min={0}
            max={maxReds}
            onChange={redsLeft => onChange(createTable(redsLeft))}
          />
        </Field>
      )}
      <Field
        label={t('scoreboard.table.lowestColour')}
        hint={
          hasReds
            ? t('scoreboard.table.lowestColourHint')
            : getColourLabel(table.lowestColour)
        }>
        <ColourPicker
          testID="table-colour"
          label={t('scoreboard.table.lowestColour')}
          options={colourOptions}
          value={hasReds ? undefined : table.lowestColour}
          getOptionLabel={getColourLabel}
          disabled={hasReds}
          onChange={colour => onChange(createTable(0, colour))}
        />
      </Field>
    </>
  );
}
