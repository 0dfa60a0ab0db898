import { Pill, type PillProps } from '@/src/components/Pill';
import { useSetting } from '@/src/components/useSetting';
import type { PadModes } from '@/src/editor/padModes';
import { useApplication } from '@/src/hooks/useApplication';
import { useEditor } from '@/src/hooks/useEditor';
import { useStore } from '@/src/hooks/useStore';
import { patchState } from '@/src/utils/store';

/** Returns the modes of the pads and the function that changes them. */
export function usePadModes(): [PadModes, (changes: Partial<PadModes>) => void] {
  const { playHaptic } = useApplication();
  const { modes } = useEditor().padPlayer;
  return [
    useStore(modes),
    (changes) => {
      patchState(modes, changes);
      playHaptic('selection');
    },
  ];
}

/** Switches between `action` and ordinary playing. */
export function PadActionPill({ action, ...props }: PillProps & { action: PadModes['padAction'] }) {
  const [{ padAction }, changeModes] = usePadModes();
  const isSelected = padAction === action;
  return (
    <Pill
      isDense
      {...props}
      isSelected={isSelected}
      onPress={() => changeModes({ padAction: isSelected ? 'play' : action })}
    />
  );
}

export function FullLevelPill(props: Pick<PillProps, 'style'>) {
  const [isFullLevel, setIsFullLevel] = useSetting('isFullLevel');
  return (
    <Pill
      isDense
      {...props}
      label="Full"
      aria-label="Full level"
      isSelected={isFullLevel}
      onPress={() => setIsFullLevel(!isFullLevel)}
    />
  );
}
