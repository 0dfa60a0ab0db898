import { useCallback, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { Notice } from '@/src/components/Notice';
import { OptionGroup } from '@/src/components/OptionGroup';
import { useMediaPlayback } from '@/src/components/useMediaPlayback';
import { listChangedFiles } from '@/src/export/deliverExport';
import { useApplication } from '@/src/hooks/useApplication';
import { useAsyncValue } from '@/src/hooks/useAsyncValue';
import { useEditor } from '@/src/hooks/useEditor';
import { useIsTwoPane } from '@/src/hooks/useIsTwoPane';
import type { ExportJob } from '@/src/model/exportJob';
import { layout } from '@/src/theme/layout';
import { formatByteCount, formatGain } from '@/src/utils/text';

import { SkippedBarsNotice } from '../export/SkippedBarsNotice';
import { FilePlayerCard, StemRow, type FilePlayerProps } from './FilePlayers';
import { describeJobRange, formatFileCount, getJobByteCount } from './jobText';
import { ResultActions } from './ResultActions';
import { describeChanges, describeLevels } from './resultNotices';
import { useJobActions } from './useJobActions';

function ResultDetails({ job }: { job: ExportJob }) {
  const { project, files, appliedGain, previous, splitBySection } = job;
  const { bpm, timeSignature } = project;
  const alignment = `${splitBySection ? 'The files of a section' : 'All files'} start together and have the same length.`;
  const gainOrigin = previous?.appliedGain === appliedGain ? `, as in v${previous.version}` : '';
  return (
    <ListSection
      title="Details"
      footer={files.length === 1 ? files[0].fileName : job.mode === 'stems' ? alignment : undefined}
    >
      <ListRow title="Tempo" value={`${bpm} BPM · ${timeSignature.num}/${timeSignature.den}`} />
      <ListRow title="Range" value={describeJobRange(job)} />
      <ListRow title="Gain" value={formatGain(appliedGain) + gainOrigin} />
      <ListRow
        title="Size"
        value={`${formatFileCount(files.length, job)} · ${formatByteCount(getJobByteCount(job))}`}
      />
    </ListSection>
  );
}

/** The files of a finished job, one section at a time. */
export function ExportResult({ job, onDelete }: { job: ExportJob; onDelete(): void }) {
  const { history } = useApplication().exportRunner;
  const { transport } = useEditor();
  const { shareChangedFiles } = useJobActions();
  const playback = useMediaPlayback();
  const isTwoPane = useIsTwoPane();
  const [sectionName, setSectionName] = useState(job.files[0].section?.name);
  const measurement = useAsyncValue(useCallback((signal) => history.measureMixes(job.id, signal), [history, job.id]));

  const players = job.files
    .map((file, index): FilePlayerProps => {
      const path = job.outputPaths[index];
      return {
        file,
        durationSeconds: file.frameCount / job.sampleRate,
        positionSeconds: playback.activeLocation === path ? playback.positionSeconds : null,
        onStop: playback.stopMedia,
        onPlay(startSeconds) {
          if (transport.getState().isPlaying) transport.stopPlayback();
          playback.startMedia({ path }, { startSeconds, isLooping: job.tailMode === 'wrap' });
        },
      };
    })
    .filter(({ file }) => file.section?.name === sectionName);
  const mixPlayer = players.find(({ file }) => file.stemLabel === null);
  const stemPlayers = players.filter((player) => player !== mixPlayer);
  const sectionNames = [...new Set(job.files.flatMap((file) => file.section?.name ?? []))];
  const [levels, changes] = [describeLevels(job), describeChanges(job)];
  const changedFiles = listChangedFiles(job);
  const canShareChanges = changedFiles.length > 0 && changedFiles.length < job.files.length;
  const getSectionLabel = (name: string) =>
    canShareChanges && changedFiles.some((file) => file.section?.name === name) ? `${name} · Changed` : name;

  const stemList = stemPlayers.length > 0 && (
    <ListSection>
      {stemPlayers.map((player) => (
        <StemRow key={player.file.fileName} {...player} />
      ))}
    </ListSection>
  );
  const details = (
    <>
      <ResultDetails job={job} />
      <ListSection>
        <ListRow icon="delete" title="Delete export" titleColor="destructive" onPress={onDelete} />
      </ListSection>
    </>
  );
  return (
    <View style={layout.panes}>
      <ScrollView style={layout.fill} contentContainerStyle={[layout.column, styles.column]}>
        {sectionNames.length > 0 && (
          <ScrollView horizontal showsHorizontalScrollIndicator={false}>
            <OptionGroup
              label="Section"
              options={sectionNames.map((name) => ({ value: name, label: getSectionLabel(name) }))}
              value={sectionName}
              onChange={(name) => {
                playback.stopMedia();
                setSectionName(name);
              }}
            />
          </ScrollView>
        )}
        {mixPlayer && <FilePlayerCard {...mixPlayer} isMeasuring={measurement.isPending} />}
        {changes && (
          <Notice
            {...changes}
            action={canShareChanges ? { label: 'Share changed', onPress: () => shareChangedFiles(job) } : undefined}
          />
        )}
        {levels && <Notice {...levels} />}
        <SkippedBarsNotice project={job.project} options={job} />
        <ResultActions job={job} />
        {!isTwoPane && stemList}
        {(!isTwoPane || stemList) && details}
      </ScrollView>
      {isTwoPane && (
        <ScrollView style={layout.fill} contentContainerStyle={layout.column}>
          {stemList || details}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: 8 } });
