import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Dialog } from '@/src/components/dialogs/Dialog';
import { presentDialog } from '@/src/components/dialogs/dialogStack';
import { OptionGroup } from '@/src/components/OptionGroup';
import type { BarRange } from '@/src/model/project';
import { layout } from '@/src/theme/layout';

type NamedBars = BarRange & { name: string };

interface Scope {
  bars: NamedBars;
  isForAllTracks: boolean;
}

interface ScopeOptions {
  title: string;
  message: string;
  confirmLabel: string;
  trackName: string;
  parts: readonly NamedBars[];
  initialPart: NamedBars;
}

function ScopeDialog({ options, close }: { options: ScopeOptions; close(scope: Scope | null): void }) {
  const [bars, setBars] = useState(options.initialPart);
  const [isForAllTracks, setIsForAllTracks] = useState(false);
  return (
    <Dialog
      title={options.title}
      message={options.message}
      buttons={[
        { label: 'Cancel', variant: 'secondary', onPress: () => close(null) },
        { label: options.confirmLabel, onPress: () => close({ bars, isForAllTracks }) },
      ]}
    >
      <View style={layout.inset}>
        <AppText aria-hidden variant="footnote" color="secondaryText">
          Tracks
        </AppText>
        <OptionGroup
          isStretched
          label="Tracks"
          options={[
            { value: false, label: `Only ${options.trackName}` },
            { value: true, label: 'All tracks' },
          ]}
          value={isForAllTracks}
          onChange={setIsForAllTracks}
        />
        <AppText aria-hidden variant="footnote" color="secondaryText" style={styles.laterLabel}>
          Part of the song
        </AppText>
        <OptionGroup
          isStretched
          maxColumnCount={3}
          label="Part of the song"
          options={options.parts.map((part) => ({ value: part, label: part.name }))}
          value={bars}
          onChange={setBars}
        />
      </View>
    </Dialog>
  );
}

/** Asks for the bars and the tracks of a lane edit. Resolves with null if the user cancels. */
export function chooseScope(options: ScopeOptions): Promise<Scope | null> {
  return presentDialog<Scope>((close) => <ScopeDialog options={options} close={close} />);
}

const styles = StyleSheet.create({ laterLabel: { marginTop: 8 } });
