import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { DrumPatternArtwork } from '../../components/DrumPatternArtwork';
import { findBuiltInStyle, listBuiltInStyles } from '../../formats/style/builtInStyles';
import { GENRES } from '../../song/style';

const TILE_SIZE = 58;
const TILE_GAP = 8;

/** The drum pattern of one Pro style from each genre, as many as fit. */
export function StyleStrip(): ReactElement {
  const [width, setWidth] = useState(0);
  const styles = GENRES.flatMap(
    (genre) => listBuiltInStyles().find((style) => style.isPro && style.genre === genre) ?? [],
  )
    .slice(0, Math.floor((width + TILE_GAP) / (TILE_SIZE + TILE_GAP)))
    .flatMap(({ id }) => findBuiltInStyle(id) ?? []);
  const tileWidth = (width + TILE_GAP) / styles.length - TILE_GAP;

  return (
    <View
      aria-hidden
      className="flex-row"
      style={{ height: TILE_SIZE, gap: TILE_GAP }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {styles.map((style) => (
        <DrumPatternArtwork key={style.id} style={style} width={tileWidth} height={TILE_SIZE} />
      ))}
    </View>
  );
}
