import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { useAppStore } from '../hooks/useStores';
import type { Notice } from '../store/noticeStore';
import { FLOATING_SHADOW_STYLE } from '../theme/shadow';
import { Banner, type BannerProps } from './Banner';

const VISIBLE_MS = 4000;
const LONG_VISIBLE_MS = 8000;

type ToastContent = Pick<BannerProps, 'tone' | 'title' | 'message' | 'action'>;

function renderToast({ props, isVisible, hide }: ToastConfigParams<ToastContent>): ReactElement {
  const { action } = props;
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      aria-hidden={!isVisible}
      onPress={() => hide()}
      className="w-full max-w-[480px] px-4"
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
  );
}

// Before the first toast, the library renders its default type, `success`, without content.
const TOAST_CONFIG: ToastConfig = { success: () => null, notice: renderToast };

function showToast({ kind, title, message, action }: Notice): void {
  const content: ToastContent = {
    tone: kind,
    title,
    message,
    action: action && { label: action.label, onPress: action.run },
  };
  Toast.show({
    type: 'notice',
    props: content,
    visibilityTime: action || kind === 'error' ? LONG_VISIBLE_MS : VISIBLE_MS,
  });
  AccessibilityInfo.announceForAccessibility([title, message].join(' '));
}

/** Shows the latest notice at the top of the window. A tap dismisses it. */
export function Toasts(): ReactElement {
  const notice = useAppStore('notices', (state) => state.notice);
  useEffect(() => {
    if (notice) showToast(notice);
  }, [notice]);
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 8} />;
}
