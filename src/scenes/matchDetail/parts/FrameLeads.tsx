import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ListGroup} from 'components/ListGroup';
import {SectionLabel} from 'components/SectionLabel';
import {Text} from 'components/Text';
import {getLargestLeads, listLeads} from 'domain/record/matchReport';
import {PLAYERS, type Frame, type PerPlayer} from 'domain/scoring';
import {useTranslation} from 'i18n';
import {radii, spacing} from 'theme';
import {LEAD_COLORS, LeadChart} from './LeadChart';

function FrameLead({frame, names}: {frame: Frame; names: PerPlayer<string>}) {
  const {t} = useTranslation();
  const leads = listLeads(frame);
  const largestLeads = getLargestLeads(leads);
  return (
    <View accessible style={styles.frame}>
      <View style={styles.heading}>
        <Text variant="rowTitle">
          {t('common.frameNumber', {number: frame.number})}
        </Text>
        <Text variant="rowTitle">{`${frame.scores.owner}–${frame.scores.opponent}`}</Text>
      </View>
      <LeadChart leads={leads} />
      <View style={styles.legend}>
        {PLAYERS.map(player => (
          <View key={player} style={styles.legendItem}>
            <View
              style={[styles.swatch, {backgroundColor: LEAD_COLORS[player]}]}
            />
            <Text
              variant="caption"
              color="textSecondary"
              style={styles.legendText}>
              {t(
                largestLeads[player] > 0
                  ? 'record.match.largestLead'
                  : 'record.match.neverLed',
                {
                  name: names[player],
                  points: largestLeads[player],
                },
              )}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

interface FrameLeadsProps {
  frames: Frame[];
  names: PerPlayer<string>;
}

export function FrameLeads({
  frames,
  names,
}: FrameLeadsProps): ReactElement | null {
  const {t} = useTranslation();
  if (frames.length === 0) {
    return null;
  }
  return (
    <>
      <SectionLabel>{t('record.match.leadByFrame')}</SectionLabel>
      <ListGroup>
        {frames.map(frame => (
          <FrameLead key={frame.number} frame={frame} names={names} />
        ))}
      </ListGroup>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {gap: spacing.sm, padding: spacing.lg},
  heading: {flexDirection: 'row', justifyContent: 'space-between'},
  legend: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg},
  legendItem: {
    flexDirection: 'row',
    gap: 6,
    maxWidth: '100%',
  },
  legendText: {flexShrink: 1},
  swatch: {width: 8, height: 8, marginTop: 5, borderRadius: radii.pill},
});
