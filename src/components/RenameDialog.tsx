import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { createNameRules } from './createNameRules';
import { Dialog } from './Dialog';
import { FormTextField } from './FormTextField';

interface RenameDialogProps {
  title: string;
  /** The text field's label. */
  label: string;
  name: string;
  maxLength: number;
  onRename(name: string): void;
  onClose(): void;
}

export function RenameDialog({
  title,
  label,
  name,
  maxLength,
  onRename,
  onClose,
}: RenameDialogProps): ReactElement {
  const { control, handleSubmit, formState } = useForm({ defaultValues: { name } });
  const submit = handleSubmit((values) => {
    onClose();
    onRename(values.name);
  });
  return (
    <Dialog
      isOpen
      title={title}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      actions={[
        { label: 'Cancel', onPress: onClose },
        { label: 'Save', variant: 'primary', onPress: submit },
      ]}
    >
      <FormTextField
        control={control}
        name="name"
        rules={createNameRules(label, maxLength)}
        label={label}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
