import { useState, type ReactElement } from 'react';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { describeTimeSignatureLosses } from '../../components/describeTimeSignatureLosses';
import { useAppStore, useOpenSong, useStores } from '../../hooks/useStores';
import { updateDetails } from '../../song/edits/detailEdits';

/** Offers the tempo and time signature that the song's style is written for, if they differ. */
export function StyleTimingOffer({ isCompact }: { isCompact: boolean }): ReactElement | null {
  const stores = useStores();
  const song = useOpenSong();
  const style = useAppStore('band', (state) => state.style);
  const [lossWarning, setLossWarning] = useState<string | null>(null);
  if (!style || (style.tempo === song.tempo && style.timeSig === song.timeSig)) return null;

  const { tempo, timeSig } = style;

  function applyTiming(): void {
    setLossWarning(null);
    stores.song.getState().editSong(updateDetails({ tempo, timeSig }));
  }

  function requestTiming(): void {
    const warning = describeTimeSignatureLosses(song, timeSig);
    if (warning) setLossWarning(warning);
    else applyTiming();
  }

  const action = {
    label: timeSig === song.timeSig ? `Use ${tempo} bpm` : `Use ${timeSig} at ${tempo}`,
    onPress: requestTiming,
  };
  return (
    <>
      {isCompact ? (
        <Button icon="metronome" {...action} />
      ) : (
        <Banner
          icon="metronome"
          message={`Your song is in ${song.timeSig} at ${song.tempo}\u00a0bpm.`}
          action={action}
          className="mx-4 my-2"
        />
      )}
      <ConfirmDialog
        isOpen={lossWarning !== null}
        isDestructive
        title={`Change to ${timeSig}?`}
        message={lossWarning ?? ''}
        confirmLabel="Change"
        onConfirm={applyTiming}
        onCancel={() => setLossWarning(null)}
      />
    </>
  );
}
