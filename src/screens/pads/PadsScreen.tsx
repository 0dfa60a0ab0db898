import { Workspace } from '../project/Workspace';
import { PadsHeader } from './PadsHeader';

export function PadsScreen() {
  return (
    <>
      <PadsHeader />
      <Workspace pane="pads" />
    </>
  );
}
