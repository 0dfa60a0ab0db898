import type { ReadFailure } from '@/src/storage/manifests';

import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { Surface } from './Surface';

interface UnreadableItemRowProps {
  itemKind: 'project' | 'kit';
  failure: ReadFailure | undefined;
  onDelete(): void;
}

/** Stands in a list for a stored entity that cannot be opened. */
export function UnreadableItemRow({ itemKind, failure, onDelete }: UnreadableItemRowProps) {
  return (
    <Surface>
      {failure === 'newer' ? (
        <ListRow
          icon="info"
          title="Update Chopwax"
          subtitle={`A newer version saved this ${itemKind}. It has been left as it is.`}
        />
      ) : (
        <ListRow
          icon="warning"
          title={`Damaged ${itemKind}`}
          titleColor="warning"
          subtitle="Its file can’t be read. It has been left as it is."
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
