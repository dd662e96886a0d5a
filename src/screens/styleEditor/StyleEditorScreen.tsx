import { useLayoutEffect, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { usePane } from '../../hooks/usePane';
import { useAppStore, useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { findShownPart } from '../../store/styleEditor/styleEditorState';
import { EditorBar } from './EditorBar';
import { EditorUndoButtons } from './EditorUndoButtons';
import { PartRail, SectionChips } from './PatternChoice';
import { PatternRoll } from './PatternRoll';

export function StyleEditorScreen({ route, navigation }: ScreenProps<'StyleEditor'>): ReactElement {
  const { styleId } = route.params;
  const { styleEditor, access, transport } = useStores();
  const { isShort, width, height } = usePane();
  const { fontScale } = useWindowDimensions();
  // With large text, the sections would hide the last parts.
  const hasOneChipRow = width / fontScale > height;
  const style = useAppStore('styleEditor', (state) => state.style);
  const part = useAppStore('styleEditor', findShownPart);
  const isAllowed = useAppStore('access', ({ allowed }) => allowed.myStyles);

  useLayoutEffect(() => {
    styleEditor.getState().openStyle(styleId);
    return styleEditor.getState().closeStyle;
  }, [styleEditor, styleId]);
  useLayoutEffect(
    () => navigation.addListener('blur', transport.getState().stopPreview),
    [navigation, transport],
  );

  if (!style || !part) {
    return (
      <Screen header={<ScreenHeader title="Style Editor" />}>
        <EmptyState
          className="flex-1"
          icon="music-note-off-outline"
          title="This style is no longer in My Styles"
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  if (!isAllowed) {
    return (
      <Screen header={<ScreenHeader title={style.name} eyebrow="Style Editor" />}>
        <EmptyState
          className="flex-1"
          icon="lock-outline"
          title="Editing styles needs Pro"
          message="This style is kept just as you left it."
          action={{
            label: 'See Pro',
            variant: 'primary',
            onPress: () => access.getState().requireFeature('myStyles', () => undefined),
          }}
        />
      </Screen>
    );
  }
  const header = (
    <>
      <ScreenHeader
        title={style.name}
        eyebrow={`Style Editor · ${style.timeSig}`}
        actions={<EditorUndoButtons />}
      />
      <View className={hasOneChipRow ? 'flex-row items-center pb-1' : 'pb-1'}>
        <PartRail style={style} shownPart={part} />
        <SectionChips isSegmented={!hasOneChipRow} />
      </View>
    </>
  );
  return (
    <Screen
      isFullWidth
      header={!isShort && header}
      bottomBar={<EditorBar style={style} part={part} />}
    >
      <PatternRoll style={style} part={part} />
    </Screen>
  );
}
