import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Avatar} from 'components/Avatar';
import {ExpandableList} from 'components/ExpandableList';
import {ListGroup} from 'components/ListGroup';
import {ListRow} from 'components/ListRow';
import {SectionLabel} from 'components/SectionLabel';
import {useAppSelector} from 'data/redux/hooks';
import {selectHeadToHeads} from 'data/redux/statistics';
import {useTranslation} from 'i18n';

export function OpponentList(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const headToHeads = useAppSelector(selectHeadToHeads);
  if (headToHeads.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('record.overview.opponents')}</SectionLabel>
      <ExpandableList rows={headToHeads}>
        {rows => (
          <ListGroup>
            {rows.map(({opponentKey, lastMatch, outcomes}) => (
              <ListRow
                key={opponentKey}
                testID="opponent-row"
                leading={<Avatar name={lastMatch.opponentName} />}
                title={lastMatch.opponentName}
                subtitle={t('record.overview.wonAndLost', outcomes)}
                onPress={() => navigation.navigate('HeadToHead', {opponentKey})}
              />
            ))}
          </ListGroup>
        )}
      </ExpandableList>
    </>
  );
}
