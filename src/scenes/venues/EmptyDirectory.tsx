import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Illustration, type IllustrationName} from 'components/Illustration';
import {SkeletonList} from 'components/Skeleton';
import {Text} from 'components/Text';
import type {NearbyVenues} from 'data/venues/useNearbyVenues';
import {useTranslation} from 'i18n';
import {styles} from './styles';

interface NoticeCardProps {
  illustration: IllustrationName;
  texts: 'common.loadFailure' | 'venues.empty';
  children: ReactNode;
}

/** Unlike EmptyState, this fits below the map on a small phone. */
function NoticeCard({illustration, texts, children}: NoticeCardProps) {
  const {t} = useTranslation();
  return (
    <Card style={styles.notice}>
      <View style={styles.noticeRow}>
        <View style={styles.illustration}>
          <Illustration name={illustration} />
        </View>
        <View style={styles.noticeTexts}>
          <Text role="heading" variant="rowTitle">
            {t(`${texts}.title`)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`${texts}.message`)}
          </Text>
        </View>
      </View>
      {children}
    </Card>
  );
}

interface EmptyDirectoryProps {
  search: NearbyVenues;
  onAdd: () => void;
}

export function EmptyDirectory({
  search,
  onAdd,
}: EmptyDirectoryProps): ReactElement | null {
  const {t} = useTranslation();
  switch (search.status) {
    case 'loading':
      return <SkeletonList rowCount={3} />;
    case 'failed':
      return (
        <NoticeCard illustration="snookered" texts="common.loadFailure">
          <Button
            testID="retry"
            size="medium"
            icon="refresh"
            label={t('common.retry')}
            onPress={search.reload}
          />
        </NoticeCard>
      );
    case 'ready':
      return (
        <NoticeCard illustration="venue" texts="venues.empty">
          <Button
            testID="add-first-venue"
            variant="accent"
            size="medium"
            icon="plus"
            label={t('venues.add')}
            onPress={onAdd}
          />
        </NoticeCard>
      );
    default:
      return null;
  }
}
