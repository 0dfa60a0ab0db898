import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '@/constants/dimensions';
import { AppText } from '@/src/components/AppText';
import { Touchable } from '@/src/components/Touchable';
import { useEditor, useProject } from '@/src/hooks/useEditor';
import { useStableCallback } from '@/src/hooks/useStableCallback';
import { useStore } from '@/src/hooks/useStore';
import { formatPosition, getBeatTicks } from '@/src/sequencing/ticks';
import { layout } from '@/src/theme/layout';

import { showRecordingOptions } from './RecordingOptionsDialog';

/** A timer, because animation frames would keep an otherwise still screen drawing. */
const UPDATE_INTERVAL_MS = 25;

/** Shows `bar.beat`, or the remaining beats of the count-in. It renders once per beat, not per frame. */
export function PositionReadout() {
  const editor = useEditor();
  const { transport } = editor;
  const { timeSignature } = useProject();
  const { isPlaying, recordMode } = useStore(transport);
  const [playingText, setPlayingText] = useState<string | null>(null);
  if (!isPlaying && playingText !== null) setPlayingText(null);

  const updateText = useStableCallback(() => {
    const tick = transport.getPlayheadTick();
    const remainingBeats = transport.isCountingIn()
      ? Math.ceil((transport.getStartTick() - tick) / getBeatTicks(timeSignature))
      : 0;
    const nextText = remainingBeats > 0 ? `−${remainingBeats}` : formatPosition(tick, timeSignature);
    if (nextText !== playingText) setPlayingText(nextText);
  });
  useEffect(() => {
    if (!isPlaying) return;
    const timer = setInterval(updateText, UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isPlaying, updateText]);

  const text = playingText ?? formatPosition(transport.getStartTick(), timeSignature);
  return (
    <Touchable
      aria-label={`Position ${text}, recording options`}
      onPress={() => showRecordingOptions(editor)}
      style={[layout.fill, layout.center, styles.readout]}
    >
      <AppText
        variant="readout"
        color={recordMode === 'off' ? 'text' : 'destructive'}
        style={text.length > 3 && { fontSize: 80 / text.length }}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({ readout: { height: TOUCH_TARGET } });
