import { useEffect, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { usePane } from '../../hooks/usePane';
import { useStores } from '../../hooks/useStores';
import { describeKey } from '../../music/key';
import { parseTypedBars, type TypedBars } from '../../store/editor/parseTypedBars';
import { Button } from '../Button';
import { formatBarCount } from '../chart/chartRows';
import { useChordSpeller } from '../chart/useChordSpeller';
import { IconButton } from '../IconButton';
import { TextField } from '../TextField';
import { EntryKey, getKeyWidth, KeyRow } from './EntryKey';
import type { EntryTarget } from './entryTarget';

const MAX_TEXT_LENGTH = 2000;
const BAR_LINE = ' | ';

/** Characters that a phone's keyboard hides on its later pages. */
const SYMBOL_KEYS = [
  { label: '|', name: 'bar line', text: BAR_LINE },
  { label: '♭', name: 'flat', text: '♭' },
  { label: '♯', name: 'sharp', text: '♯' },
  { label: '7', name: '7', text: '7' },
  { label: '/', name: 'slash', text: '/' },
  { label: '%', name: 'repeat sign', text: '%' },
];

/** What entering `barCount` bars would do: fill the section's bars, and then add bars to it. */
function describeBars(target: EntryTarget, firstBarNumber: number, barCount: number): string {
  const { sectionName, laterBarCount, isAfterBar } = target;
  const availableCount = laterBarCount + (isAfterBar ? 0 : 1);
  if (availableCount === 0)
    return `Adds ${barCount === 0 ? 'bars' : formatBarCount(barCount)} to ${sectionName}`;
  if (barCount === 0) return `From bar ${firstBarNumber}, with | between bars`;
  const filledCount = Math.min(barCount, availableCount);
  const filledBars =
    filledCount === 1
      ? `bar ${firstBarNumber}`
      : `bars ${firstBarNumber}–${firstBarNumber + filledCount - 1}`;
  const addedBars =
    barCount > filledCount ? `, adds ${barCount - filledCount} to ${sectionName}` : '';
  return `Fills ${filledBars}${addedBars}`;
}

/** Typing mode: `C | Am | F G` fills successive bars. */
export function ChordTyping({
  target,
  width,
}: {
  target: EntryTarget;
  width: number;
}): ReactElement {
  const { editor } = useStores();
  const { isShort } = usePane();
  const { writtenKey } = useChordSpeller();
  const firstBarNumber = target.barNumber + (target.isAfterBar ? 1 : 0);
  const parseText = (text: string): TypedBars =>
    parseTypedBars(text, writtenKey, target.timeSig, firstBarNumber);
  const { control, handleSubmit, setValue, clearErrors } = useForm({
    defaultValues: { text: editor.getState().typedText },
    reValidateMode: 'onSubmit',
  });
  const {
    field: { ref, value },
    fieldState,
  } = useController({
    control,
    name: 'text',
    rules: {
      validate(text) {
        const result = parseText(text);
        return 'error' in result ? result.error : true;
      },
    },
  });

  // The store holds the text, so that it survives closing the sheet and takes hardware keys.
  useEffect(() => {
    setValue('text', editor.getState().typedText);
    return editor.subscribe(({ typedText }, previous) => {
      if (typedText === previous.typedText) return;
      setValue('text', typedText);
      clearErrors();
    });
  }, [editor, setValue, clearErrors]);

  function submitText(text: string): void {
    const result = parseText(text);
    if ('error' in result) return;
    if (result.bars.length === 0) editor.getState().closeEntry();
    else editor.getState().enterBars(result.bars);
  }

  const submit = (): void => void handleSubmit(({ text }) => submitText(text))();
  const typedBars = parseText(value);
  const hint = describeBars(
    target,
    firstBarNumber,
    'bars' in typedBars ? typedBars.bars.length : 0,
  );
  const renderKey = ({ label, name, text }: (typeof SYMBOL_KEYS)[number]): ReactElement => (
    <EntryKey
      key={label}
      label={label}
      accessibilityLabel={`Type ${name}`}
      width={getKeyWidth(width, SYMBOL_KEYS.length)}
      labelSize={18}
      onPress={() => editor.getState().startTyping(text)}
    />
  );

  return (
    <View className="gap-2">
      <View className="flex-row items-start gap-1">
        <IconButton
          icon="dialpad"
          accessibilityLabel="Chord keys"
          onPress={() => editor.getState().stopTyping()}
        />
        <TextField
          ref={ref}
          label="Chords"
          isLabelHidden
          value={value}
          placeholder="C | Am | F G"
          hint={`${hint} · ${describeKey(writtenKey)}`}
          error={fieldState.error?.message}
          className="flex-1"
          autoFocus
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          spellCheck={false}
          maxLength={MAX_TEXT_LENGTH}
          returnKeyType="done"
          submitBehavior="submit"
          onChangeText={(text) => editor.getState().setTypedText(text)}
          onSubmitEditing={submit}
        />
        {isShort && (
          <View className="w-[140px] pt-0.5">
            <KeyRow>{SYMBOL_KEYS.slice(0, 3).map(renderKey)}</KeyRow>
          </View>
        )}
        <Button label={value.trim() ? 'Enter' : 'Done'} variant="primary" onPress={submit} />
      </View>
      {!isShort && <KeyRow>{SYMBOL_KEYS.map(renderKey)}</KeyRow>}
    </View>
  );
}
