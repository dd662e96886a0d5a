import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Dialog } from '../../components/Dialog';
import { FormTextField } from '../../components/FormTextField';
import type { SongSummary } from '../../database/SongStore';
import { useStores } from '../../hooks/useStores';
import { TITLE_RULES } from './titleRules';

interface RenameSongDialogProps {
  song: SongSummary;
  onClose: () => void;
}

export function RenameSongDialog({ song, onClose }: RenameSongDialogProps): ReactElement {
  const stores = useStores();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { title: song.title } });
  const submit = handleSubmit(({ title }) => {
    onClose();
    return stores.library.getState().renameSong(song.id, title);
  });
  return (
    <Dialog
      isOpen
      title="Rename song"
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      actions={[
        { label: 'Cancel', onPress: onClose },
        { label: 'Save', variant: 'primary', onPress: submit },
      ]}
    >
      <FormTextField
        control={control}
        name="title"
        rules={TITLE_RULES}
        label="Title"
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
