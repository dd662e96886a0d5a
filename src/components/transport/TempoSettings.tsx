import { useRef, useState, type ReactElement } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { useAppStore, useOpenSong, useStores } from '../../hooks/useStores';
import { addTap, getTappedTempo } from '../../playback/tapTempo';
import { MAX_TEMPO, MIN_TEMPO } from '../../song/limits';
import { parseTempo } from '../../song/tempo';
import { getDragMergeOptions } from '../../store/mergeOptions';
import { FONT_FAMILIES } from '../../theme/typography';
import { Button } from '../Button';
import { Slider } from '../Slider';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { MetronomeSettings } from './MetronomeSettings';
import { getBeatNote } from './transportLabels';
import { useSoundingTempo } from './useSoundingValues';

const RANGE_ERROR = `From ${MIN_TEMPO} to ${MAX_TEMPO}`;

/** The tempo, typed, stepped, dragged or tapped, and the metronome. */
export function TempoSettings(): ReactElement {
  const { setTempo, changeTempoBy } = useStores().transport.getState();
  const tempo = useSoundingTempo();
  const beatNote = getBeatNote(useOpenSong((song) => song.timeSig));
  const isTraining = useAppStore('transport', ({ speedTrainer }) => speedTrainer !== null);
  /** Typed text, which is dropped once the tempo changes by other means. */
  const [draft, setDraft] = useState<{ text: string; tempo: number; error?: string } | null>(null);
  const activeDraft = draft?.tempo === tempo ? draft : null;
  const tapTimesRef = useRef<number[]>([]);

  function submitDraft(): void {
    if (!activeDraft) return;
    const typedTempo = parseTempo(activeDraft.text);
    setDraft(typedTempo === null ? { ...activeDraft, error: RANGE_ERROR } : null);
    if (typedTempo !== null) setTempo(typedTempo);
  }

  function handleTap({ timeStamp }: GestureResponderEvent): void {
    tapTimesRef.current = addTap(tapTimesRef.current, timeStamp);
    const tappedTempo = getTappedTempo(tapTimesRef.current);
    if (tappedTempo !== null) setTempo(tappedTempo);
  }

  const renderStepButton = (step: number): ReactElement => (
    <Button
      label={step < 0 ? `−${-step}` : `+${step}`}
      accessibilityLabel={`${step < 0 ? 'Slower' : 'Faster'} by ${Math.abs(step)}`}
      isDisabled={step < 0 ? tempo <= MIN_TEMPO : tempo >= MAX_TEMPO}
      size="small"
      className="h-14"
      onPress={() => changeTempoBy(step)}
    />
  );

  return (
    <>
      <View className="flex-row items-start gap-1.5">
        {renderStepButton(-5)}
        {renderStepButton(-1)}
        <TextField
          label="Beats a minute"
          isLabelHidden
          icon={beatNote.icon}
          value={activeDraft?.text ?? String(tempo)}
          error={activeDraft?.error}
          keyboardType="number-pad"
          returnKeyType="done"
          maxLength={3}
          selectTextOnFocus
          maxFontSizeMultiplier={1}
          className="flex-1"
          style={{
            height: 54,
            paddingVertical: 0,
            fontFamily: FONT_FAMILIES.extrabold,
            fontSize: 26,
            textAlign: 'center',
          }}
          onChangeText={(text) => setDraft({ text, tempo })}
          onSubmitEditing={submitDraft}
          onBlur={submitDraft}
        />
        {renderStepButton(1)}
        {renderStepButton(5)}
      </View>
      <Text variant="meta" className="text-center">
        {`${tempo} ${beatNote.name} a minute${isTraining ? '. A change ends the speed trainer.' : ''}`}
      </Text>
      <Slider
        label="Tempo"
        accessibilityLabel="Tempo slider"
        value={tempo}
        min={MIN_TEMPO}
        max={MAX_TEMPO}
        onChange={(value, dragId) => setTempo(value, getDragMergeOptions('tempo', dragId))}
      />
      <Button label="Tap the tempo" icon="gesture-tap" size="large" onPress={handleTap} />
      <MetronomeSettings />
    </>
  );
}
