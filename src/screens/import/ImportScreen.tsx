import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ActionScreen } from '../../components/ActionScreen';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { LoadingState } from '../../components/LoadingState';
import { useAppStore, useStores } from '../../hooks/useStores';
import { ImportFailure } from './ImportFailure';
import { ImportPreview } from './ImportPreview';
import { SourceForm, type SourceValues } from './SourceForm';

export function ImportScreen(): ReactElement {
  const { importer, songIndex } = useStores();
  const navigation = useNavigation();
  const step = useAppStore('importer', (state) => state.step);
  // The form lives here, so that pasted text is still there after a preview or an error.
  const form = useForm<SourceValues>({ defaultValues: { text: '' } });
  const hasText = useWatch({
    control: form.control,
    name: 'text',
    compute: (text) => text.trim() !== '',
  });
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const content = step.status === 'read' ? step.content : null;

  useEffect(() => importer.getState().discardImport, [importer]);

  usePreventRemove(hasText || step.status !== 'choosing', ({ data: { action } }) => {
    const isGoingBack = action.type === 'GO_BACK' || action.type === 'POP';
    const isSaved = songIndex.getState().songs.some(({ id }) => id === content?.song.id);
    if (isGoingBack && step.status !== 'choosing') importer.getState().discardImport();
    else if (hasText && !isSaved) setBlockedAction(action);
    else navigation.dispatch(action);
  });

  function renderStep(): ReactElement {
    if (step.status === 'choosing') return <SourceForm form={form} />;
    if (step.status === 'reading') {
      return (
        <ActionScreen eyebrow="Import" title="Preview">
          <LoadingState label="Reading the song…" />
        </ActionScreen>
      );
    }
    if (step.status === 'read' && content) {
      return <ImportPreview key={content.song.id} content={content} warnings={step.warnings} />;
    }
    return <ImportFailure step={step} />;
  }

  return (
    <>
      {renderStep()}
      <ConfirmDialog
        isOpen={blockedAction !== null}
        title="Discard this text?"
        message="It has not been added to your songs."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    </>
  );
}
