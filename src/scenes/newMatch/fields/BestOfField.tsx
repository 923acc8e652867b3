import type {ReactElement} from 'react';
import {Card} from 'components/Card';
import {ChipGroup} from 'components/ChipGroup';
import {Stepper} from 'components/Stepper';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {styles} from '../styles';

const SHORT_MATCH_LENGTHS = [1, 3, 5, 7, 9];
const LONG_MATCH_RANGE = {min: 11, max: 35};

interface BestOfFieldProps {
  value: number;
  onChange: (value: number) => void;
}

export function BestOfField({value, onChange}: BestOfFieldProps): ReactElement {
  const {t} = useTranslation();
  const options = [
    ...SHORT_MATCH_LENGTHS.map(length => ({
      value: length,
      label: String(length),
      testID: `best-of-${length}`,
    })),
    {
      value: Math.max(value, LONG_MATCH_RANGE.min),
      label: '…',
      accessibilityLabel: t('play.setup.longerMatch'),
      testID: 'best-of-more',
    },
  ];
  return (
    <>
      <ChipGroup
        label={t('play.setup.bestOf')}
        options={options}
        value={value}
        onChange={onChange}
      />
      {value >= LONG_MATCH_RANGE.min && (
        <Card style={styles.stepperCard}>
          <Stepper
            testID="frame-count"
            label={t('play.setup.frames')}
            value={value}
            step={2}
            onChange={onChange}
            {...LONG_MATCH_RANGE}
          />
          <Text variant="caption" color="textSecondary" align="center">
            {t('play.setup.framesToWin', {count: Math.ceil(value / 2)})}
          </Text>
        </Card>
      )}
    </>
  );
}
