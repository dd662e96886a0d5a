import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import type { TransportState } from '../store/transport/transportState';
import { useAppStore, useStores } from './useStores';

/** Subscribes to a value that changes during playback, but not while the screen is covered. */
export function useFocusedTransport<Value>(selectValue: (state: TransportState) => Value): Value {
  const { transport } = useStores();
  const isFocused = useIsFocused();
  const frozenState = useMemo(
    () => (isFocused ? null : transport.getState()),
    [isFocused, transport],
  );
  return useAppStore('transport', (state) => selectValue(frozenState ?? state));
}
