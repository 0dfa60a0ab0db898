import type { ReactNode } from 'react';

import { useProjectPath } from '@/src/hooks/useProjectPath';
import { useSampleAudio } from '@/src/hooks/useSampleAudio';
import type { SampleAudio } from '@/src/library/samples/sampleAudio';
import { getUserMessage } from '@/src/utils/errors';

import { Button } from '../Button';
import { EmptyState, LoadingState } from '../EmptyState';
import { navigateBack, Screen, ScreenHeader } from '../Screen';

export interface SampleContentProps {
  audio: SampleAudio;
  onBack(): void;
}

interface SampleScreenProps {
  title: string;
  sampleId: string;
  children(props: SampleContentProps): ReactNode;
}

/** A screen that works on one sample, with its loading and error states. */
export function SampleScreen({ title, sampleId, children }: SampleScreenProps) {
  const getProjectPath = useProjectPath();
  const { audio, error, reloadAudio } = useSampleAudio(sampleId);
  const handleBack = () => navigateBack(getProjectPath('pads'));
  return (
    <Screen>
      {audio ? (
        children({ audio, onBack: handleBack })
      ) : (
        <>
          <ScreenHeader title={title} onBack={handleBack} />
          {error === undefined ? (
            <LoadingState label="Opening sample" />
          ) : (
            <EmptyState icon="error" title="Can’t open this sample" message={getUserMessage(error)}>
              <Button label="Try again" onPress={reloadAudio} />
              <Button label="Go back" variant="secondary" onPress={handleBack} />
            </EmptyState>
          )}
        </>
      )}
    </Screen>
  );
}
