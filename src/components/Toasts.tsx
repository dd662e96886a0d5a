import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { Banner, type BannerProps } from './Banner';

const VISIBLE_MS = 4000;
const VISIBLE_WITH_ACTION_MS = 8000;

type ToastContent = Pick<BannerProps, 'tone' | 'message' | 'action'>;

function renderToast({ props, isVisible, hide }: ToastConfigParams<ToastContent>): ReactElement {
  const { action } = props;
  return (
    <View aria-hidden={!isVisible} className="w-full max-w-[480px] px-4">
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
  );
}

// Before the first toast, the library renders its default type, `success`, without content.
const TOAST_CONFIG: ToastConfig = { success: () => null, notice: renderToast };

/** Shows a message at the top of the window, in place of the one before it. */
export function showToast(content: ToastContent): void {
  Toast.show({
    type: 'notice',
    props: content,
    visibilityTime: content.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
  });
  AccessibilityInfo.announceForAccessibility(content.message);
}

export function Toasts(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 8} />;
}
