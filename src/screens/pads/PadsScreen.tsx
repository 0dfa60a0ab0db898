import { TransportBar } from '../project/TransportBar';
import { PadsHeader } from './PadsHeader';
import { PadsPane } from './PadsPane';

export function PadsScreen() {
  return (
    <>
      <PadsHeader />
      <PadsPane />
      <TransportBar />
    </>
  );
}
