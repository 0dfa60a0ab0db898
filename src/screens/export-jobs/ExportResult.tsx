import { ScrollView, View } from 'react-native';

import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { Notice, type NoticeProps } from '@/src/components/Notice';
import { useMediaPlayback } from '@/src/components/useMediaPlayback';
import { useEditor } from '@/src/hooks/useEditor';
import { useIsTwoPane } from '@/src/hooks/useIsTwoPane';
import type { ExportJob } from '@/src/model/exportJob';
import { layout } from '@/src/theme/layout';
import { convertGainToDecibels } from '@/src/utils/math';
import { formatByteCount, formatCount } from '@/src/utils/text';

import { FilePlayerCard, StemRow, type FilePlayerProps } from './FilePlayers';
import { getJobByteCount, getJobSeconds } from './jobText';

function describeLevels({ appliedGain, files }: ExportJob): NoticeProps {
  const formatAmount = (gain: number) => `${Math.max(0.1, Math.abs(convertGainToDecibels(gain))).toFixed(1)} dB`;
  const peak = Math.max(...files.map((file) => file.peak));
  if (peak > 1)
    return {
      tone: 'warning',
      message: `The loudest peaks clip by ${formatAmount(peak)}. Turn on “Prevent clipping” for a clean export.`,
    };
  if (appliedGain === 1) return { tone: 'success', message: 'Nothing clips, so your levels are unchanged.' };
  const subject = files.length === 1 ? 'The file' : 'Every file';
  return {
    tone: 'success',
    message: `${subject} was lowered by ${formatAmount(appliedGain)} so nothing clips. Your balance is unchanged.`,
  };
}

export function ExportResult({ job }: { job: ExportJob }) {
  const { transport } = useEditor();
  const playback = useMediaPlayback();
  const isTwoPane = useIsTwoPane();
  const isLooping = job.tailMode === 'wrap';

  const players = job.files.map((file, index): FilePlayerProps => {
    const path = job.outputPaths[index];
    return {
      file,
      durationSeconds: getJobSeconds(job),
      positionSeconds: playback.activeLocation === path ? playback.positionSeconds : null,
      onStop: playback.stopMedia,
      onPlay(startSeconds) {
        if (transport.getState().isPlaying) transport.stopPlayback();
        playback.startMedia({ path }, { startSeconds, isLooping });
      },
    };
  });
  const mixPlayer = players.find(({ file }) => file.stemLabel === null);
  const stemPlayers = players.filter((player) => player !== mixPlayer);
  const { bpm, timeSignature } = job.project;

  const stemList = stemPlayers.length > 0 && (
    <ListSection title={formatCount(stemPlayers.length, 'stem')}>
      {stemPlayers.map((player) => (
        <StemRow key={player.file.fileName} {...player} />
      ))}
    </ListSection>
  );
  return (
    <View style={layout.panes}>
      <ScrollView style={layout.fill} contentContainerStyle={layout.column}>
        {mixPlayer && <FilePlayerCard {...mixPlayer} />}
        <Notice {...describeLevels(job)} />
        {!isTwoPane && stemList}
        <ListSection
          title="Details"
          footer={job.files.length === 1 ? job.files[0].fileName : 'All files start together and have the same length.'}
        >
          <ListRow title="Tempo" value={`${bpm} BPM · ${timeSignature.num}/${timeSignature.den}`} />
          <ListRow title="Bars" value={`${job.fromBar}–${job.toBar}${isLooping ? ', looped' : ''}`} />
          <ListRow title="Size" value={formatByteCount(getJobByteCount(job))} />
        </ListSection>
      </ScrollView>
      {isTwoPane && stemList && (
        <ScrollView style={layout.fill} contentContainerStyle={layout.column}>
          {stemList}
        </ScrollView>
      )}
    </View>
  );
}
