import { router, Slot, usePathname } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Screen } from '@/src/components/Screen';
import { ToolStrip, type Tool } from '@/src/components/ToolStrip';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { layout } from '@/src/theme/layout';

import { PlaybackNotice } from './PlaybackNotice';
import { ProjectAlerts } from './ProjectAlerts';

const TABS: Tool<string>[] = [
  { id: 'pads', label: 'Pads', icon: 'pads' },
  { id: 'sequencer', label: 'Sequencer', icon: 'sequencer' },
  { id: 'sampler', label: 'Sampler', icon: 'microphone' },
  { id: 'kits', label: 'Kits', icon: 'kits' },
  { id: 'export', label: 'Export', icon: 'share' },
];

/** Only the selected tab is mounted, so hidden tabs cost nothing while the song is edited. */
export function ProjectTabs() {
  const getProjectPath = useProjectPath();
  const pathname = usePathname();
  // The selection is kept while a stacked screen covers the tabs.
  const [selectedId, setSelectedId] = useState('pads');
  const currentId = TABS.find((tab) => pathname === getProjectPath(tab.id))?.id;
  if (currentId && currentId !== selectedId) setSelectedId(currentId);
  return (
    <Screen>
      <View style={layout.fill}>
        <Slot />
      </View>
      {selectedId !== 'pads' && selectedId !== 'sequencer' && <PlaybackNotice />}
      <ProjectAlerts />
      <ToolStrip
        tools={TABS}
        selectedId={selectedId}
        onSelect={(id) => id === selectedId || router.replace(getProjectPath(id))}
      />
    </Screen>
  );
}
