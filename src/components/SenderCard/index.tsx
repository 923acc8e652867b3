import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {Avatar} from 'components/Avatar';
import {Card} from 'components/Card';
import {usePlayerName} from 'components/PlayerRow/usePlayerName';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {PlayerReference} from 'data/api';
import {styles} from './styles';

interface SenderCardProps {
  sender: PlayerReference;
  details: string;
  trailing?: ReactNode;
  testID: string;
  children: ReactNode;
}

/** A card for something that a player has sent. Its heading opens their page. */
export function SenderCard({
  sender,
  details,
  trailing,
  testID,
  children,
}: SenderCardProps): ReactElement {
  const navigation = useNavigation();
  const name = usePlayerName(sender);
  return (
    <Card testID={testID} style={styles.card}>
      <View style={styles.row}>
        <Touchable
          testID="open-sender"
          onPress={() =>
            navigation.navigate('PlayerPage', {playerId: sender.id})
          }
          style={styles.sender}>
          <Avatar name={sender.displayName} />
          <View style={styles.fill}>
            <Text variant="rowTitle" numberOfLines={2}>
              {name}
            </Text>
            <Text variant="caption" color="textSecondary">
              {details}
            </Text>
          </View>
        </Touchable>
        {trailing}
      </View>
      {children}
    </Card>
  );
}
