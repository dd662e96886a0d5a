import { useEffect, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { useStores } from '../../hooks/useStores';

export interface ChordFormValues {
  /** The note that the letter and accidental keys change. */
  field: 'root' | 'bass';
}

/** Holds the chord pad's form while the pad is closed too, because a new form renders twice. */
export function ChordFormProvider({ children }: { children: ReactNode }): ReactElement {
  const { editor } = useStores();
  const form = useForm<ChordFormValues>({ defaultValues: { field: 'root' } });
  const { getValues, setValue } = form;
  // Each slot starts at its root. Resetting the form instead would render the pad a second time.
  useEffect(
    () =>
      editor.subscribe(({ entry, isTyping }, previous) => {
        const isSameSlot =
          entry?.barId === previous.entry?.barId && entry?.beat === previous.entry?.beat;
        if ((!isSameSlot || isTyping) && getValues('field') !== 'root') setValue('field', 'root');
      }),
    [editor, getValues, setValue],
  );
  return <FormProvider {...form}>{children}</FormProvider>;
}
