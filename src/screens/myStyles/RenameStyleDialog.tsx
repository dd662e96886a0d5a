import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Dialog } from '../../components/Dialog';
import { FormTextField } from '../../components/FormTextField';
import { useStores } from '../../hooks/useStores';
import type { Style } from '../../song/style';
import { MAX_STYLE_NAME_LENGTH } from '../../song/styleLimits';

const NAME_RULES = { validate: (name: string) => name.trim().length > 0 || 'Enter a name.' };

export function RenameStyleDialog({
  style,
  onClose,
}: {
  style: Style;
  onClose(): void;
}): ReactElement {
  const { renameStyle } = useStores().myStyles.getState();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { name: style.name } });
  const submit = handleSubmit(({ name }) => {
    onClose();
    renameStyle(style.id, name);
  });
  return (
    <Dialog
      isOpen
      title="Rename style"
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
        rules={NAME_RULES}
        label="Name"
        maxLength={MAX_STYLE_NAME_LENGTH}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
    </Dialog>
  );
}
