import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';

import { ActionScreen } from '../../components/ActionScreen';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ChartPreview } from '../../components/chart/ChartPreview';
import { FormTextField } from '../../components/FormTextField';
import { SectionHeading } from '../../components/SectionHeading';
import type { ImportedSong } from '../../formats/assembleSong';
import type { ImportProblem } from '../../formats/importProblems';
import { getDefaultStyle, getFallbackStyle } from '../../formats/style/builtInStyles';
import { useAppStore, useStores } from '../../hooks/useStores';
import { describeKey } from '../../music/key';
import { formatCount, pluralizeNoun } from '../../song/formatCount';
import { MAX_TEMPO, MAX_TRACK_COUNT, MIN_TEMPO } from '../../song/limits';
import { getSongKey, type Song } from '../../song/song';
import { getTimeline } from '../../song/timeline';
import { countOmittedParts } from '../../song/tracks';
import { FREE_SONG_LIMIT, isStyleLocked } from '../../store/accessStore';
import { TITLE_RULES } from '../library/titleRules';
import { ProblemList } from './ProblemList';
import { StyleField } from './StyleField';

const TEMPO_RULES = {
  validate(text: string): string | true {
    const tempo = /^\d+$/.test(text.trim()) ? Number(text) : NaN;
    return (tempo >= MIN_TEMPO && tempo <= MAX_TEMPO) || `Use ${MIN_TEMPO} to ${MAX_TEMPO}.`;
  },
};

function formatGroupedQuantity(count: number, noun: string): string {
  return `${formatCount(count)} ${pluralizeNoun(count, noun)}`;
}

function listFacts(song: Song): string[] {
  const trackCount = song.trackOrder.length;
  return [
    describeKey(getSongKey(song)),
    song.timeSig,
    formatGroupedQuantity(getTimeline(song).barCount, 'bar'),
    formatGroupedQuantity(song.sectionOrder.length, 'section'),
    ...(trackCount > 0 ? [formatGroupedQuantity(trackCount, 'recorded track')] : []),
  ];
}

interface ImportPreviewProps {
  content: ImportedSong;
  warnings: readonly ImportProblem[];
}

export function ImportPreview({
  content: { song, userStyle },
  warnings,
}: ImportPreviewProps): ReactElement {
  const { importer, styles } = useStores();
  const allowed = useAppStore('access', (state) => state.allowed);
  const { control, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { title: song.title, tempo: String(song.tempo), styleId: song.styleId },
  });
  const { field: styleField } = useController({ control, name: 'styleId' });
  const { findStyle } = styles.getState();
  const fileStyle = userStyle ?? findStyle(song.styleId) ?? getDefaultStyle(song.timeSig);
  const style = findStyle(styleField.value) ?? fileStyle;
  const omittedPartCount = countOmittedParts(song, style);

  const confirmImport = handleSubmit(({ title, tempo, styleId }) =>
    importer.getState().confirmImport({ title: title.trim(), tempo: Number(tempo), styleId }),
  );

  return (
    <ActionScreen
      eyebrow="Import"
      title="Preview"
      action={{
        label: 'Add to my songs',
        icon: allowed.newSong ? 'check' : 'lock',
        onPress: () => void confirmImport(),
      }}
    >
      {!allowed.newSong && (
        <Banner
          icon="lock"
          message={`Your ${FREE_SONG_LIMIT} free songs are in use. Adding another needs Pro.`}
        />
      )}
      <Card className="gap-3">
        <FormTextField
          control={control}
          name="title"
          rules={TITLE_RULES}
          label="Title"
          returnKeyType="done"
        />
        <View className="flex-row gap-2">
          <StyleField
            style={style}
            fileStyle={fileStyle}
            timeSig={song.timeSig}
            onChange={styleField.onChange}
          />
          <FormTextField
            control={control}
            name="tempo"
            rules={TEMPO_RULES}
            label="Tempo"
            keyboardType="number-pad"
            returnKeyType="done"
            selectTextOnFocus
            className="w-24"
          />
        </View>
        <View className="flex-row flex-wrap gap-1.5">
          {listFacts(song).map((fact) => (
            <Badge key={fact} label={fact} />
          ))}
        </View>
      </Card>
      {isStyleLocked(style, { allowed }) && (
        <Banner
          icon="lock"
          message={`${style.name} needs Pro. The song keeps it, and plays as ${getFallbackStyle(style.genre).name} until then.`}
        />
      )}
      {omittedPartCount > 0 && (
        <Banner
          tone="warning"
          message={`A song holds ${MAX_TRACK_COUNT} tracks, so the band plays without ${formatGroupedQuantity(omittedPartCount, 'part')} of this style.`}
        />
      )}
      {warnings.length > 0 && (
        <>
          <SectionHeading
            title={formatGroupedQuantity(warnings.length, 'warning')}
            className="mt-2"
          />
          <ProblemList problems={warnings} tone="warning" collapsedCount={3} />
        </>
      )}
      <ChartPreview song={song} />
    </ActionScreen>
  );
}
