import { Button } from '@/src/components/Button';
import { runAction } from '@/src/components/dialogs/dialogs';
import { EmptyState } from '@/src/components/EmptyState';
import { useApplication } from '@/src/hooks/useApplication';

const PROBLEMS = {
  denied: {
    title: 'Microphone access is off',
    message: 'Chopwax needs the microphone to sample records, instruments and voices. Recordings stay on this device.',
    actionLabel: 'Open settings',
  },
  interrupted: {
    title: 'Input paused',
    message: 'A call or another app took over the audio.',
    actionLabel: 'Resume',
  },
  unavailable: {
    title: 'Can’t use the microphone',
    message: 'Check that your input is plugged in and that no call or other app is using it.',
    actionLabel: 'Try again',
  },
};

export function InputProblem({ status, onRetry }: { status: keyof typeof PROBLEMS; onRetry(): void }) {
  const { audioInput } = useApplication().services;
  const { title, message, actionLabel } = PROBLEMS[status];
  const openSettings = () => runAction('Couldn’t open settings', audioInput.openSettings);
  return (
    <EmptyState icon="microphoneOff" title={title} message={message}>
      <Button label={actionLabel} onPress={status === 'denied' ? openSettings : onRetry} />
    </EmptyState>
  );
}
