import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Avatar} from 'components/Avatar';
import {Button} from 'components/Button';
import {ListGroup} from 'components/ListGroup';
import {ListRow} from 'components/ListRow';
import {SectionLabel} from 'components/SectionLabel';
import {useAppSelector} from 'data/redux/hooks';
import {selectHeadToHeads} from 'data/redux/statistics';
import {useTranslation} from 'i18n';

const INITIAL_ROW_COUNT = 5;
const PAGE_SIZE = 20;

export function OpponentList(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const headToHeads = useAppSelector(selectHeadToHeads);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (headToHeads.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('record.overview.opponents')}</SectionLabel>
      <ListGroup>
        {headToHeads
          .slice(0, rowCount)
          .map(({opponentKey, lastMatch, outcomes}) => (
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
      {rowCount < headToHeads.length && (
        <Button
          size="medium"
          label={t('record.overview.moreOpponents')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
