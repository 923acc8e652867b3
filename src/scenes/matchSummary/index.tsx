import type {ReactElement} from 'react';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';

export function MatchSummaryScene(): ReactElement {
  return <Screen header={<Header title="MatchSummary" />} />;
}
