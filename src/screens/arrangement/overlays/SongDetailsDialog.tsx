import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';

import { ChipGroup } from '../../../components/ChipGroup';
import { describeTimeSignatureLosses } from '../../../components/describeTimeSignatureLosses';
import { Dialog } from '../../../components/Dialog';
import { FormTextField } from '../../../components/FormTextField';
import { playHaptic } from '../../../components/haptics';
import { KeyPicker } from '../../../components/KeyPicker';
import { Text } from '../../../components/Text';
import { useOpenSong, useStores } from '../../../hooks/useStores';
import { TIME_SIGNATURES } from '../../../music/timeSignature';
import { updateDetails, type SongDetails } from '../../../song/edits/detailEdits';
import { getSongKey } from '../../../song/song';
import { parseTempo, TEMPO_REQUIREMENT } from '../../../song/tempo';
import { TITLE_RULES } from '../../library/titleRules';

const TIME_SIGNATURE_OPTIONS = TIME_SIGNATURES.map((value) => ({ value, label: value }));

const TEMPO_RULES = {
  validate: (text: unknown): string | true =>
    parseTempo(String(text)) !== null || `Enter a tempo ${TEMPO_REQUIREMENT}.`,
};

export function SongDetailsDialog({ onClose }: { onClose: () => void }): ReactElement {
  const stores = useStores();
  const song = useOpenSong();
  const [question, setQuestion] = useState<{ details: SongDetails; warning: string } | null>(null);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      title: song.title,
      key: getSongKey(song),
      tempo: String(song.tempo),
      timeSig: song.timeSig,
    },
  });
  const { field: key } = useController({ control, name: 'key' });
  const { field: timeSig } = useController({ control, name: 'timeSig' });

  function saveDetails(details: SongDetails): void {
    onClose();
    stores.song.getState().editSong(updateDetails(details));
  }

  const submit = handleSubmit((values) => {
    const details = { ...values, tempo: Number(values.tempo) };
    const warning = describeTimeSignatureLosses(song, values.timeSig);
    if (warning) setQuestion({ details, warning });
    else saveDetails(details);
  });

  // Both steps are one `Dialog`, because iOS cannot present a modal while another is closing.
  if (question) {
    const confirmChanges = (): void => {
      playHaptic();
      saveDetails(question.details);
    };
    return (
      <Dialog
        isOpen
        title={`Change to ${timeSig.value}?`}
        message={question.warning}
        onClose={() => setQuestion(null)}
        actions={[
          { label: 'Go back', onPress: () => setQuestion(null) },
          { label: 'Change', variant: 'danger', onPress: confirmChanges },
        ]}
      />
    );
  }
  return (
    <Dialog
      isOpen
      title="Song details"
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      actions={[
        { label: 'Cancel', onPress: onClose },
        { label: 'Save', variant: 'primary', onPress: submit },
      ]}
      secondColumn={
        <>
          <Text variant="eyebrow">Key</Text>
          <KeyPicker value={key.value} onChange={key.onChange} />
          <Text variant="meta">
            Correcting the key keeps every chord. To transpose, use Key beside Play.
          </Text>
        </>
      }
    >
      <FormTextField
        control={control}
        name="title"
        rules={TITLE_RULES}
        label="Title"
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="tempo"
        rules={TEMPO_RULES}
        label="Tempo in bpm"
        inputMode="numeric"
      />
      <Text variant="eyebrow">Time signature</Text>
      <ChipGroup
        isSegmented
        accessibilityLabel="Time signature"
        options={TIME_SIGNATURE_OPTIONS}
        value={timeSig.value}
        onChange={timeSig.onChange}
      />
    </Dialog>
  );
}
