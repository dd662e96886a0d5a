import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { ChipGroup } from '../../components/ChipGroup';
import { Dialog } from '../../components/Dialog';
import { FormTextField } from '../../components/FormTextField';
import { KeyPicker } from '../../components/KeyPicker';
import { Text } from '../../components/Text';
import { useStores } from '../../hooks/useStores';
import { C_MAJOR } from '../../music/key';
import { BLANK_FORM, STARTING_FORMS, type StartingForm } from '../../song/startingForms';
import type { NewSongOptions } from '../../store/libraryStore';
import { TITLE_RULES } from './titleRules';

const FORM_OPTIONS = STARTING_FORMS.map(({ name }, index) => ({ value: index, label: name }));

/** Returns the first of `Song 1`, `Song 2`, … that no song has. */
function suggestTitle(songs: readonly { title: string }[]): string {
  const titles = new Set(songs.map(({ title }) => title));
  let songNumber = 1;
  while (titles.has(`Song ${songNumber}`)) songNumber++;
  return `Song ${songNumber}`;
}

interface FormPickerProps {
  value: StartingForm;
  onChange: (form: StartingForm | undefined) => void;
}

function FormPicker({ value, onChange }: FormPickerProps): ReactElement {
  const style = useStores().styles.getState().findStyleSummary(value.styleId);
  return (
    <View className="gap-2">
      <ChipGroup
        isSegmented
        accessibilityLabel="Start with"
        options={FORM_OPTIONS}
        value={STARTING_FORMS.findIndex(({ id }) => id === value.id)}
        onChange={(index) => onChange(STARTING_FORMS[index])}
      />
      <Text variant="meta">{[value.description, style?.name].filter(Boolean).join(' · ')}</Text>
    </View>
  );
}

export function NewSongDialog({ onClose }: { onClose: () => void }): ReactElement {
  const stores = useStores();
  const { control, handleSubmit, formState } = useForm<NewSongOptions>({
    defaultValues: {
      title: suggestTitle(stores.songIndex.getState().songs),
      key: C_MAJOR,
      form: BLANK_FORM,
    },
  });
  const submit = handleSubmit((options) => {
    onClose();
    stores.library.getState().createNewSong(options);
  });
  return (
    <Dialog
      isOpen
      title="New song"
      maxWidth={356}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      actions={[
        { label: 'Cancel', onPress: onClose },
        {
          label: 'Create',
          variant: 'primary',
          isDisabled: formState.isSubmitting,
          onPress: submit,
        },
      ]}
      secondColumn={
        <>
          <Text variant="eyebrow">Key</Text>
          <Controller
            control={control}
            name="key"
            render={({ field }) => <KeyPicker value={field.value} onChange={field.onChange} />}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="title"
        rules={TITLE_RULES}
        label="Title"
        selectTextOnFocus
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <Text variant="eyebrow">Start with</Text>
      <Controller
        control={control}
        name="form"
        render={({ field }) => <FormPicker value={field.value} onChange={field.onChange} />}
      />
    </Dialog>
  );
}
