import type { ReadFailure } from '@/src/storage/manifests';

import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Pill } from './Pill';
import { Surface } from './Surface';

interface UnreadableItemRowProps {
  itemKind: 'project' | 'kit';
  failure: ReadFailure | undefined;
  onRetry(): void;
  onDelete(): void;
}

/** Stands in a list for a stored entity that cannot be opened. */
export function UnreadableItemRow({ itemKind, failure, onRetry, onDelete }: UnreadableItemRowProps) {
  return (
    <Surface>
      {failure === 'unavailable' && (
        <ListRow icon="retry" title={`Couldn’t read a ${itemKind}`} subtitle="Nothing has been changed.">
          <Pill label="Try again" isDebounced onPress={onRetry} />
        </ListRow>
      )}
      {failure === 'newer' && (
        <ListRow
          icon="info"
          title="Update Chopwax"
          subtitle={`A newer version saved this ${itemKind}. It has been left as it is.`}
        />
      )}
      {failure === 'corrupt' && (
        <ListRow
          icon="warning"
          title={`Damaged ${itemKind}`}
          titleColor="warning"
          subtitle="Its file is incomplete or invalid. It has been left as it is."
        >
          <IconButton
            icon="delete"
            label={`Delete damaged ${itemKind}`}
            variant="plain"
            color="destructive"
            onPress={onDelete}
          />
        </ListRow>
      )}
    </Surface>
  );
}
