import type {ReactElement} from 'react';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';

export function BreakFormScene(): ReactElement {
  return <Screen header={<Header title="BreakForm" />} />;
}
