import type { ComponentProps, ReactElement } from 'react';

import { ActionScreen } from '../../components/ActionScreen';
import { Banner } from '../../components/Banner';
import type { ButtonProps } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { SectionHeading } from '../../components/SectionHeading';
import { MAX_PROBLEM_COUNT } from '../../formats/importProblems';
import { FILE_TOO_LARGE_MESSAGE } from '../../formats/readSong';
import { useStores } from '../../hooks/useStores';
import { formatQuantity } from '../../song/formatCount';
import type { ImportStep } from '../../store/importStore';
import { ProblemList } from './ProblemList';

type EmptyStateProps = ComponentProps<typeof EmptyState>;

const TOO_LARGE: EmptyStateProps = {
  icon: 'file-alert-outline',
  title: 'This file is too large',
  message: `${FILE_TOO_LARGE_MESSAGE} Check that it is a song, not a recording or a PDF.`,
};

const UNREADABLE: EmptyStateProps = {
  icon: 'file-question-outline',
  title: 'This file could not be opened',
  message: 'Save it to this device, then choose it from here.',
};

function describeErrorCount(errorCount: number): string {
  if (errorCount >= MAX_PROBLEM_COUNT) return `The first ${MAX_PROBLEM_COUNT} errors`;
  return formatQuantity(errorCount, 'error');
}

/** Why a file or a text gives no song, and the way to try again. */
export function ImportFailure({ step }: { step: ImportStep }): ReactElement {
  const { pickFile, discardImport } = useStores().importer.getState();
  const isText = step.status === 'read' && step.source === 'text';
  const action: ButtonProps = isText
    ? { label: 'Edit the text', icon: 'pencil-outline', onPress: discardImport }
    : { label: 'Choose another file', icon: 'folder-open-outline', onPress: () => void pickFile() };

  return (
    <ActionScreen eyebrow="Import" title="Not imported" action={action}>
      {step.status === 'read' ? (
        <>
          <Banner
            tone="error"
            title="Nothing was saved"
            message={`Correct the ${isText ? 'text' : 'file'}, then import it again.`}
          />
          <SectionHeading title={describeErrorCount(step.errors.length)} className="mt-2" />
          <ProblemList problems={step.errors} tone="error" />
          {step.warnings.length > 0 && (
            <>
              <SectionHeading title="Also worth checking" className="mt-2" />
              <ProblemList problems={step.warnings} tone="warning" collapsedCount={3} />
            </>
          )}
        </>
      ) : (
        <EmptyState className="grow" {...(step.status === 'tooLarge' ? TOO_LARGE : UNREADABLE)} />
      )}
    </ActionScreen>
  );
}
