import { useState } from 'react';
import { StyleSheet, View, type InputModeOptions } from 'react-native';

import { nameSchema } from '@/src/model/names';
import { layout } from '@/src/theme/layout';
import { roundToMultiple } from '@/src/utils/math';
import { parseDecimal } from '@/src/utils/text';

import { AppText } from '../AppText';
import { TextField } from '../TextField';
import { formatAmount, formatValueRange, parseTypedValue, type ValueRange } from '../valueUnits';
import { Dialog } from './Dialog';
import { presentDialog } from './dialogStack';

interface PromptOptions<Value> {
  title: string;
  message?: string;
  fieldLabel: string;
  initialText: string;
  inputMode: InputModeOptions;
  parseText(text: string): { value: Value } | { error: string };
}

function PromptDialog<Value>({ options, close }: { options: PromptOptions<Value>; close(value: Value | null): void }) {
  const [text, setText] = useState(options.initialText);
  const [error, setError] = useState<string | null>(null);

  function submitText() {
    const result = options.parseText(text);
    if ('value' in result) close(result.value);
    else setError(result.error);
  }

  return (
    <Dialog
      title={options.title}
      message={options.message}
      buttons={[
        { label: 'Cancel', variant: 'secondary', onPress: () => close(null) },
        { label: 'Save', onPress: submitText },
      ]}
    >
      <View style={[layout.inset, styles.form]}>
        <TextField
          autoFocus
          selectTextOnFocus
          label={options.fieldLabel}
          inputMode={options.inputMode}
          enterKeyHint="done"
          submitBehavior="submit"
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitText}
        />
        {error !== null && (
          <AppText role="alert" variant="footnote" color="destructive">
            {error}
          </AppText>
        )}
      </View>
    </Dialog>
  );
}

/** A stray tap on the backdrop does not discard typed text. */
function promptValue<Value>(options: PromptOptions<Value>): Promise<Value | null> {
  return presentDialog<Value>((close) => <PromptDialog options={options} close={close} />, 'back-action');
}

/** Resolves with a valid name, or with null if the user cancels. */
export function promptName(title: string, initialName: string): Promise<string | null> {
  return promptValue<string>({
    title,
    fieldLabel: 'Name',
    initialText: initialName,
    inputMode: 'text',
    parseText(text) {
      const result = nameSchema.safeParse(text.normalize('NFC').replace(/\s+/g, ' '));
      return result.success ? { value: result.data } : { error: result.error.issues[0].message };
    },
  });
}

export interface NumberPromptOptions {
  title: string;
  value: number;
  min: number;
  max: number;
  /** A step of 1 accepts only whole numbers; a smaller step rounds. */
  step: number;
}

/** Resolves with a number in range, or with null if the user cancels. */
export function promptNumber({ title, value, min, max, step }: NumberPromptOptions): Promise<number | null> {
  const isInteger = step === 1;
  return promptValue<number>({
    title,
    message: `${min} to ${max}`,
    fieldLabel: title,
    initialText: String(value),
    // The numeric keypads have no minus key.
    inputMode: min < 0 ? 'text' : isInteger ? 'numeric' : 'decimal',
    parseText(text) {
      const number = parseDecimal(text);
      const isValid =
        number !== null &&
        number >= min &&
        number <= max &&
        (!isInteger || (Number.isInteger(number) && !/[.,]000/.test(text)));
      return isValid
        ? { value: roundToMultiple(number, step) }
        : { error: `Enter a ${isInteger ? 'whole ' : ''}number from ${min} to ${max}.` };
    },
  });
}

/** Asks for a value in `range.unit`. Resolves with the stored form of it, or with null if the user cancels. */
export function promptAmount(title: string, value: number, range: ValueRange): Promise<number | null> {
  const { notation } = range.unit;
  const initialText = notation?.formatValue(value) ?? formatAmount(range.unit, value);
  const message = notation?.hint ?? formatValueRange(range);
  return promptValue<number>({
    title,
    message,
    fieldLabel: title,
    initialText,
    inputMode: notation || message.startsWith('−') ? 'text' : 'decimal',
    // `initialText` is rounded, so saving it untouched must not change the value.
    parseText: (text) =>
      text === initialText ? { value } : (notation?.parseText(text) ?? parseTypedValue(text, range)),
  });
}

const styles = StyleSheet.create({ form: { gap: 8, paddingTop: 4 } });
