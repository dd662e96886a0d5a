import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useStore } from 'zustand';

import { usePane } from '../hooks/usePane';
import { useAppStore } from '../hooks/useStores';
import type { Notice } from '../store/noticeStore';
import { FLOATING_SHADOW_STYLE } from '../theme/shadow';
import { Banner, type BannerProps } from './Banner';
import { joinClasses } from './joinClasses';
import { overlayStore } from './overlays';

const VISIBLE_MS = 4000;
const LONG_VISIBLE_MS = 8000;
/** The width of a header's Back button with its margins. */
const BACK_BUTTON_WIDTH = 52;
const RIGHT_MARGIN = 8;

const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });

/** When each notice's toast ends, in `Date.now()` milliseconds. A new host shows the remainder. */
const expiryTimes = new WeakMap<Notice, number>();

type ToastContent = Pick<BannerProps, 'tone' | 'title' | 'message' | 'action'>;

/** Leaves the Back button uncovered, at the window's left edge or beside the Library pane. */
function NoticeToast({ props, isVisible, hide }: ToastConfigParams<ToastContent>): ReactElement {
  const insets = useSafeAreaInsets();
  const { hasLibraryPane } = usePane();
  const { action } = props;
  return (
    <View
      className={joinClasses('w-full', hasLibraryPane ? 'items-end' : 'items-center')}
      style={[
        styles.passThrough,
        { paddingLeft: insets.left + BACK_BUTTON_WIDTH, paddingRight: insets.right + RIGHT_MARGIN },
      ]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        aria-hidden={!isVisible}
        onPress={() => hide()}
        className="w-full max-w-[400px]"
      >
        <View className="rounded-card" style={FLOATING_SHADOW_STYLE}>
          <Banner
            {...props}
            action={
              action && {
                label: action.label,
                onPress: () => {
                  hide();
                  action.onPress();
                },
              }
            }
          />
        </View>
      </Pressable>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  // Before the first toast, the library renders its default type, `success`, without content.
  success: () => null,
  notice: (params) => <NoticeToast {...params} />,
};

function showToast(notice: Notice): void {
  const { kind, title, message, action } = notice;
  const durationMs = action || kind === 'error' ? LONG_VISIBLE_MS : VISIBLE_MS;
  const expiryTime = expiryTimes.get(notice) ?? Date.now() + durationMs;
  const remainingMs = expiryTime - Date.now();
  if (remainingMs <= 0) return;
  expiryTimes.set(notice, expiryTime);
  const content: ToastContent = {
    tone: kind,
    title,
    message,
    action: action && { label: action.label, onPress: action.run },
  };
  Toast.show({
    type: 'notice',
    props: content,
    visibilityTime: remainingMs,
    onHide: () => expiryTimes.set(notice, 0),
  });
}

/** Draws the latest notice at the top of its native window, until a timeout or a tap. */
export function ToastHost(): ReactElement {
  const notice = useAppStore('notices', (state) => state.notice);
  useEffect(() => {
    if (notice) showToast(notice);
  }, [notice]);
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 8} />;
}

/** Announces each notice and draws its toast. An open dialog draws the toast in its own host. */
export function Toasts(): ReactElement | null {
  const notice = useAppStore('notices', (state) => state.notice);
  const hasOpenDialog = useStore(overlayStore, ({ dialogCount }) => dialogCount > 0);
  useEffect(() => {
    if (notice)
      AccessibilityInfo.announceForAccessibility([notice.title, notice.message].join(' '));
  }, [notice]);
  return hasOpenDialog ? null : <ToastHost />;
}
