import { router, Slot, useFocusEffect, usePathname } from 'expo-router';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { Screen } from '@/src/components/Screen';
import { ToolStrip, type Tool } from '@/src/components/ToolStrip';
import { useEditor } from '@/src/hooks/useEditor';
import { useProjectPath } from '@/src/hooks/useProjectPath';
import { layout } from '@/src/theme/layout';

import { PlaybackNotice } from './PlaybackNotice';
import { ProjectAlerts } from './ProjectAlerts';

const TABS: (Tool<string> & { hasTransport?: boolean })[] = [
  { id: 'pads', label: 'Pads', icon: 'pads', hasTransport: true },
  { id: 'sequencer', label: 'Sequencer', icon: 'sequencer', hasTransport: true },
  { id: 'mixer', label: 'Mixer', icon: 'mixer', hasTransport: true },
  { id: 'sampler', label: 'Sampler', icon: 'microphone' },
  { id: 'kits', label: 'Kits', icon: 'kits' },
  { id: 'export', label: 'Export', icon: 'share' },
];

/** Only the selected tab is mounted, so hidden tabs cost nothing while the song is edited. */
export function ProjectTabs() {
  const { transport } = useEditor();
  const getProjectPath = useProjectPath();
  const pathname = usePathname();
  // The selection is kept while a stacked screen covers the tabs.
  const [selectedId, setSelectedId] = useState('pads');
  const currentId = TABS.find((tab) => pathname === getProjectPath(tab.id))?.id;
  if (currentId && currentId !== selectedId) setSelectedId(currentId);
  const hasTransport = TABS.some((tab) => tab.id === selectedId && tab.hasTransport);
  // A take ends as soon as another tab or a stacked screen hides the transport.
  useFocusEffect(useCallback(() => (hasTransport ? transport.stopRecording : undefined), [hasTransport, transport]));
  return (
    <Screen>
      <View style={layout.fill}>
        <Slot />
      </View>
      {!hasTransport && <PlaybackNotice />}
      <ProjectAlerts />
      <ToolStrip
        tools={TABS}
        selectedId={selectedId}
        onSelect={(id) => id === selectedId || router.replace(getProjectPath(id))}
      />
    </Screen>
  );
}
