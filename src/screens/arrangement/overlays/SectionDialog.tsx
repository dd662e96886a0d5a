import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { formatBarCount } from '../../../components/chart/chartRows';
import { ChipGroup } from '../../../components/ChipGroup';
import { Dialog } from '../../../components/Dialog';
import { FormTextField } from '../../../components/FormTextField';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { useStores } from '../../../hooks/useStores';
import { MAX_BARS_PER_SECTION, MAX_LABEL_LENGTH, MAX_REPEAT_COUNT } from '../../../song/limits';
import { SECTION_TYPE_NAMES, SECTION_TYPES, type Section } from '../../../song/song';

const TYPE_OPTIONS = SECTION_TYPES.map((value) => ({ value, label: SECTION_TYPE_NAMES[value] }));
const BAR_COUNT_OPTIONS = [4, 8, 12, 16, 32, 64].map((value) => ({
  value,
  label: String(value),
  accessibilityLabel: formatBarCount(value),
}));

export function SectionDialog({
  section,
  onClose,
}: {
  section: Section;
  onClose: () => void;
}): ReactElement {
  const { editor } = useStores();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      type: section.type,
      label: section.label ?? '',
      barCount: section.barIds.length,
      repeatCount: section.repeatCount,
    },
  });
  const { field: type } = useController({ control, name: 'type' });
  const { field: barCount } = useController({ control, name: 'barCount' });
  const { field: repeatCount } = useController({ control, name: 'repeatCount' });
  const removedBarCount = section.barIds.length - barCount.value;
  const submit = handleSubmit((changes) => {
    onClose();
    editor.getState().updateSection(section.id, changes);
  });

  return (
    <Dialog
      isOpen
      title="Edit section"
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      actions={[
        { label: 'Cancel', onPress: onClose },
        { label: 'Save', variant: 'primary', onPress: submit },
      ]}
      secondColumn={
        <>
          <View className="flex-row items-center justify-between">
            <Text variant="eyebrow">Bars</Text>
            <Stepper
              label="bars"
              value={barCount.value}
              min={1}
              max={MAX_BARS_PER_SECTION}
              onChange={barCount.onChange}
            />
          </View>
          <ChipGroup
            isSegmented
            accessibilityLabel="Usual lengths"
            options={BAR_COUNT_OPTIONS}
            value={barCount.value}
            onChange={barCount.onChange}
          />
          <View className="flex-row items-center justify-between">
            <Text variant="eyebrow">Times played</Text>
            <Stepper
              label="repeats"
              value={repeatCount.value}
              min={1}
              max={MAX_REPEAT_COUNT}
              formatValue={(count) => `×${count}`}
              onChange={repeatCount.onChange}
            />
          </View>
          {removedBarCount > 0 && (
            <Text variant="meta" color="warning">
              {`Saving removes ${formatBarCount(removedBarCount)} from the end. You can undo it.`}
            </Text>
          )}
        </>
      }
    >
      <ChipGroup
        isSegmented
        accessibilityLabel="Type"
        options={TYPE_OPTIONS}
        value={type.value}
        onChange={type.onChange}
      />
      <FormTextField
        control={control}
        name="label"
        label="Label"
        placeholder="Bridge, A, Solo…"
        maxLength={MAX_LABEL_LENGTH}
        autoCapitalize="words"
        enterKeyHint="done"
      />
    </Dialog>
  );
}
