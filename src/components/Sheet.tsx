import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import {
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAndroidBack } from '../hooks/useAndroidBack';
import { PaneContext, usePane } from '../hooks/usePane';
import { useAppStore, useStores } from '../hooks/useStores';
import { useTheme } from '../theme/ThemeProvider';
import { IconButton } from './IconButton';
import { useOverlayRegistration } from './overlays';
import { SheetHandle } from './SheetHandle';
import { Text } from './Text';

const ANIMATION_CONFIG = { duration: 220 };

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });

interface SheetProps {
  isOpen: boolean;
  /** Called by the close button, a drag down, a tap outside and Android's back button. */
  onClose: () => void;
  /** Draws a title row with a close button. */
  title?: string;
  /** Fixes the height, as a fraction of the window, for a child that is a bottom-sheet list. */
  heightFraction?: number;
  maxWidth?: number;
  /** Replaces the padding and gap around children that set the sheet's height. */
  contentClassName?: string;
  children: ReactNode;
}

/**
 * A bottom sheet over the pane that opens it, as tall as its children. It is hidden while another
 * screen covers that one. The children render at the app's root, outside the screen's own contexts.
 */
export function Sheet({ isOpen, ...props }: SheetProps): ReactElement | null {
  const isScreenFocused = useIsFocused();
  return isOpen && isScreenFocused ? <OpenSheet {...props} /> : null;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel="Dismiss"
    />
  );
}

/** Keeps VoiceOver inside the sheet. */
function ModalContainer({ children }: { children?: ReactNode }): ReactElement {
  return (
    <View
      testID="sheet-container"
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, styles.passThrough]}
    >
      {children}
    </View>
  );
}

/**
 * A closing sheet outlives the screen that opened it. Its children refer to that screen's song, so
 * they are removed as soon as the song is closed.
 */
function SheetContent({ children }: { children: ReactNode }): ReactNode {
  const [initialState] = useState(useStores().song.getState);
  const isSongClosed = useAppStore(
    'song',
    ({ openCount }) => initialState.song !== null && openCount !== initialState.openCount,
  );
  return isSongClosed ? null : children;
}

function OpenSheet({
  onClose,
  title,
  heightFraction,
  maxWidth = 560,
  contentClassName = 'gap-3 px-4 pb-4',
  children,
}: Omit<SheetProps, 'isOpen'>): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const pane = usePane();
  const windowWidth = useWindowDimensions().width;
  // The library misplaces an open sheet if `topInset` changes, as it would on rotation.
  const [topInset] = useState(insets.top + 8);
  const modalRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);
  useAndroidBack(true, onClose);
  useOverlayRegistration();

  useLayoutEffect(() => {
    const modal = modalRef.current;
    isMountedRef.current = true;
    // A keyboard that belongs to a field behind the sheet would cover the sheet.
    Keyboard.dismiss();
    modal?.present();
    return () => {
      isMountedRef.current = false;
      modal?.dismiss();
    };
  }, []);

  const safeWidth = pane.width - insets.left - insets.right;
  const width = Math.min(maxWidth, safeWidth);
  const left = pane.left + insets.left + (safeWidth - width) / 2;
  const bounds = useMemo(() => ({ left, width }), [left, width]);
  const snapPoints = useMemo(
    () => (heightFraction ? [`${heightFraction * 100}%`] : undefined),
    [heightFraction],
  );
  const titleRow = title && (
    <View className="flex-row items-center pb-1 pl-4 pr-1">
      <Text variant="heading" role="heading" numberOfLines={2} className="flex-1">
        {title}
      </Text>
      <IconButton icon="close" color="textSecondary" accessibilityLabel="Close" onPress={onClose} />
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={title ?? null}
      stackBehavior="push"
      snapPoints={snapPoints}
      enableDynamicSizing={!heightFraction}
      // Sliders and keys inside the sheet keep their own drags; the handle moves the sheet.
      enableContentPanningGesture={false}
      enableOverDrag={false}
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION_CONFIG}
      topInset={topInset}
      backdropComponent={Backdrop}
      containerComponent={ModalContainer}
      backgroundComponent={null}
      handleComponent={SheetHandle}
      style={{
        marginLeft: left,
        marginRight: windowWidth - left - width,
        backgroundColor: colors.surface,
        borderTopLeftRadius: 22,
        borderTopRightRadius: 22,
        boxShadow: `0 0 0 1px ${colors.outline}`,
      }}
      onDismiss={() => isMountedRef.current && onClose()}
    >
      <PaneContext value={bounds}>
        <SheetContent>
          {heightFraction ? (
            <View className="flex-1" style={{ paddingBottom: insets.bottom }}>
              {titleRow}
              {children}
            </View>
          ) : (
            <BottomSheetScrollView keyboardShouldPersistTaps="handled" stickyHeaderIndices={[0]}>
              <View className="bg-surface">{titleRow}</View>
              <View style={{ paddingBottom: insets.bottom }}>
                <View className={contentClassName}>{children}</View>
              </View>
            </BottomSheetScrollView>
          )}
        </SheetContent>
      </PaneContext>
    </BottomSheetModal>
  );
}
