import type {ReactElement} from 'react';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';

export function AboutScene(): ReactElement {
  return <Screen header={<Header title="About" />} />;
}
