import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'components/Text';
import {getLargestLeads, listLeads} from 'domain/record/matchReport';
import {formatScore, PLAYERS, type Frame, type PerPlayer} from 'domain/scoring';
import {useTranslation} from 'i18n';
import {radii, spacing} from 'theme';
import {LEAD_COLORS, LeadChart} from './LeadChart';

interface FrameLeadProps {
  frame: Frame;
  names: PerPlayer<string>;
}

/** A frame's lead chart, with each player's largest lead in words. */
export function FrameLead({frame, names}: FrameLeadProps): ReactElement {
  const {t} = useTranslation();
  const leads = listLeads(frame);
  const largestLeads = getLargestLeads(leads);
  return (
    <View accessible style={styles.frame}>
      <View style={styles.heading}>
        <Text variant="rowTitle">
          {t('common.frameNumber', {number: frame.number})}
        </Text>
        <Text variant="rowTitle">{formatScore(frame.scores)}</Text>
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
