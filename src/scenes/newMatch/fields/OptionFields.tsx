import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {ListGroup} from 'components/ListGroup';
import {ToggleRow} from 'components/ToggleRow';
import {VenueField} from 'components/VenueField';
import {useTranslation} from 'i18n';
import type {MatchFieldsProps} from '../matchForm';
import {styles} from '../styles';
import {HandicapField} from './HandicapField';

export function OptionFields({
  control,
  playerNames,
}: MatchFieldsProps): ReactElement {
  const {t} = useTranslation();
  const voice = useController({control, name: 'voiceEnabled'}).field;
  const venue = useController({control, name: 'venue'}).field;
  const handicap = useController({control, name: 'handicap'}).field;

  return (
    <ListGroup style={styles.options}>
      <ToggleRow
        testID="match-voice"
        icon="volume-high"
        title={t('play.setup.voice')}
        subtitle={t('play.setup.voiceHint')}
        value={voice.value}
        onChange={voice.onChange}
      />
      <VenueField
        label={t('play.setup.venue')}
        value={venue.value}
        onChange={venue.onChange}
      />
      <HandicapField
        playerNames={playerNames}
        value={handicap.value}
        onChange={handicap.onChange}
      />
    </ListGroup>
  );
}
